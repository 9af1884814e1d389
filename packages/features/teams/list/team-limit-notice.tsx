import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '@/packages/api/queries/user';
import { LinkCard } from '@/packages/components/link-card';
import { Banner } from '@/packages/components/ui/banner';
import { Sprite } from '@/packages/sprites/sprite';

export function TeamLimitNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useUser();

  if (isPro) return <Banner icon="people-outline" message={t('errors.team_limit_reached')} />;
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/crown" />}
      title={t('teams.limit.title')}
      description={t('teams.limit.description')}
      onPress={() => navigation.navigate('Paywall', { benefit: 'teams' })}
    />
  );
}
