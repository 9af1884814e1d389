import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Pressable, View } from 'react-native';

import { useServices } from '@/packages/platform/services';

import { Text } from './ui/text';

const PAGES = ['terms', 'privacy'] as const;

export function LegalLinks(): ReactNode {
  const { t, i18n } = useTranslation();
  const { apiUrl } = useServices();

  return (
    <View className="flex-row flex-wrap justify-center">
      {PAGES.map((page) => (
        <Pressable
          key={page}
          role="link"
          onPress={() => Linking.openURL(`${apiUrl}/${page}?lang=${i18n.language}`)}
          className="min-h-11 justify-center px-3 active:opacity-60"
        >
          <Text variant="caption" className="font-semibold text-primary">
            {t(`common.${page}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
