import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/packages/components/offline-banner';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

import { ItemCarousel } from './item-carousel';
import { ShowcaseScene } from './showcase-scene';
import { useShowcase } from './use-showcase';

interface PaywallFrameProps {
  title: string;
  subtitle: string;
  /** Stays at the bottom while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

export function PaywallFrame({ title, subtitle, footer, children }: PaywallFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const showcase = useShowcase();

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <Sprite name="landscape/zenith-night" style={{ width: '100%', height: insets.top }} />
      <View className="absolute right-3 z-10" style={{ top: insets.top + 8 }}>
        <IconButton
          variant="overlay"
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView bounces={false}>
        <ShowcaseScene showcase={showcase} />
        <View className="gap-4 py-4">
          <OfflineBanner className="mx-5" />
          <View className="px-5">
            <View className="flex-row items-center gap-2.5">
              <Text role="heading" variant="title" className="shrink">
                {title}
              </Text>
              <Sprite name="glyph/crown" />
            </View>
            <Text className="text-muted">{subtitle}</Text>
          </View>
          <ItemCarousel showcase={showcase} />
          <View className="gap-4 px-5">{children}</View>
        </View>
      </ScrollView>
      <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>
    </View>
  );
}
