import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONE_STYLES, type Tone } from './tone';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  className?: string;
  maxFontSizeMultiplier?: number;
}

export function Banner({
  message,
  icon,
  tone = 'neutral',
  className,
  maxFontSizeMultiplier = 2,
}: BannerProps): ReactNode {
  const { backgroundClass, textClass, iconColor } = TONE_STYLES[tone];
  return (
    <View
      accessible
      role="alert"
      className={mergeClasses(
        'flex-row items-center gap-2.5 rounded-2xl px-4 py-2.5',
        backgroundClass,
        className,
      )}
    >
      <Icon name={icon} size={18} color={iconColor} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className={`flex-1 font-semibold ${textClass}`}
      >
        {message}
      </Text>
    </View>
  );
}
