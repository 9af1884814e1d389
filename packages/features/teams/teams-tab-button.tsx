import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/packages/components/ui/button';

export function TeamsTabButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label={t('teams.openTeams')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Teams' }, { pop: true })}
    />
  );
}
