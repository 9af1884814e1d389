import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PixelText } from '@/packages/components/ui/pixel-text';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';

import { OnboardingScene } from './onboarding-scene';

interface GreetingSceneProps {
  displayName: string;
  slimeColor: number;
}

/** The new slime, which greets the user by the name being typed. */
export function GreetingScene({ displayName, slimeColor }: GreetingSceneProps): ReactNode {
  const { t } = useTranslation();
  const scale = useIsCompactHeight() ? 3 : 5;
  const name = displayName.trim();

  return (
    <OnboardingScene scale={scale}>
      <View className="shrink items-center px-5">
        <View className="max-w-full rounded-2xl bg-background px-3.5 py-1.5">
          <PixelText numberOfLines={1} allowFontScaling={false}>
            {name ? t('onboarding.greetingWithName', { name }) : t('onboarding.greeting')}
          </PixelText>
        </View>
        <View className="h-1 w-4 bg-background" />
        <View className="h-1 w-2 bg-background" style={{ marginBottom: -6 * scale }} />
        <AnimatedSlime
          slime={{ color: slimeColor, sproutLevel: 1, eyes: name ? 'eyes_happy' : undefined }}
          scale={scale}
          hopCount={slimeColor}
        />
      </View>
    </OnboardingScene>
  );
}
