import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { playSelectionHaptic } from '@/packages/platform/haptics';

import { Icon, type IconName } from './icon';
import { ListRow } from './list-row';

const THUMB_OFFSET = 20;
const THUMB_DURATION_MS = 160;

interface SwitchRowProps {
  title: string;
  description: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A list row that is one switch: a tap anywhere on it toggles `value`. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      onPress={toggleValue}
      className="active:opacity-70"
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={value} />} />
    </Pressable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: THUMB_DURATION_MS }) },
    ],
  }));

  return (
    <View
      className={`w-[50px] items-start rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-muted/70'}`}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-background">
          {isOn && <Icon name="checkmark" size={15} color="primary" />}
        </View>
      </Animated.View>
    </View>
  );
}
