import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONE_STYLES, type Tone } from './tone';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** A sprite in place of the icon. */
  leading?: ReactNode;
}

export function Chip({ label, tone = 'neutral', icon, leading }: ChipProps): ReactNode {
  const { backgroundClass, textClass, iconColor } = TONE_STYLES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1.5 rounded-3xl px-2.5 py-1 ${backgroundClass}`}
    >
      {icon ? <Icon name={icon} size={12} color={iconColor} /> : leading}
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.5}
        className={`shrink font-semibold ${textClass}`}
      >
        {label}
      </Text>
    </View>
  );
}
