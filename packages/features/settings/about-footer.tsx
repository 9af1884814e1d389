import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LegalLinks } from '@/packages/components/legal-links';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';

export function AboutFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-1">
      <LegalLinks />
      <PixelText size="small" className="text-muted">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </PixelText>
      <Text variant="footnote" className="text-center">
        {t('settings.fontCredit')}
      </Text>
    </View>
  );
}
