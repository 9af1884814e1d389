import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/packages/components/ui/list-row';
import { Section } from '@/packages/components/ui/section';

import { CountryRow } from './country-row';

/** `children` are the section's first rows. */
export function PrivacySection({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.privacy.title')}>
      <ListGroup>
        {children}
        <CountryRow />
        <ListRow
          icon="ban-outline"
          title={t('settings.blocked.title')}
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.data.title')}
          description={t('settings.data.description')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListGroup>
    </Section>
  );
}
