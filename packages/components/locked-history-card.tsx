import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sprite } from '@/packages/sprites/sprite';

import { LinkCard } from './link-card';

/** Leads to the paywall. Renders nothing when `dayCount` is 0. */
export function LockedHistoryCard({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (dayCount === 0) return null;
  return (
    <LinkCard
      isTinted
      leading={<Sprite name="glyph/lock" />}
      title={t('activity.locked.unlockDays', { count: dayCount })}
      description={t('activity.locked.description')}
      onPress={() => navigation.navigate('Paywall', { benefit: 'history' })}
    />
  );
}
