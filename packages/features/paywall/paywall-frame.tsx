import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/packages/components/ui/icon-button';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { Sprite } from '@/packages/sprites/sprite';

import { SCENE_HEIGHT, ShowcaseScene } from './showcase-scene';
import type { Showcase } from './use-showcase';

const HEADER_HEIGHT = 56;

/** Limits the text of the header and the footer, so that they leave room for the content. */
export const MAX_PINNED_FONT_SCALE = 1.3;

function PaywallHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center justify-between px-3" style={{ height: HEADER_HEIGHT }}>
      <View className="flex-row items-center gap-2 rounded-full bg-terminal px-3.5 py-1.5">
        <Sprite name="glyph/crown" scale={2} />
        <PixelText
          role="heading"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          className="text-on-terminal"
        >
          {t('paywall.title')}
        </PixelText>
      </View>
      <IconButton
        variant="overlay"
        icon="close"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
    </View>
  );
}

interface PaywallFrameProps {
  showcase: Showcase;
  title: string;
  subtitle: string;
  /** Stays at the bottom while the rest scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content scrolls over the fixed scene, as far as the header. */
export function PaywallFrame({
  showcase,
  title,
  subtitle,
  footer,
  children,
}: PaywallFrameProps): ReactNode {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const scale = useIsCompactHeight() ? 3 : 4;

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <Sprite name="landscape/zenith-night" style={{ width: '100%', height: insets.top }} />
      <View className="flex-1">
        <View className="absolute inset-x-0">
          <ShowcaseScene showcase={showcase} scale={scale} />
        </View>
        <PaywallHeader />
        <View className="flex-1 overflow-hidden rounded-t-[24px]">
          <ScrollView bounces={false} overScrollMode="never">
            <View
              className="gap-4 rounded-t-[24px] bg-background px-5 pb-4 pt-5"
              style={{ marginTop: SCENE_HEIGHT * scale - HEADER_HEIGHT }}
            >
              <View>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                <Text className="text-muted">{subtitle}</Text>
              </View>
              {children}
            </View>
          </ScrollView>
        </View>
      </View>
      <View className="gap-2 border-t border-border px-5 py-3">{footer}</View>
    </View>
  );
}
