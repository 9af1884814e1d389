import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const SELECTED_STYLE = { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.14)' };

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  // With large text, a long label needs more than an equal share of the width.
  const widthClass = useWindowDimensions().fontScale > 1 ? 'shrink grow' : 'flex-1';
  const isCompact = useIsCompactWidth();

  function selectValue(nextValue: Value): void {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-2xl bg-track p-0.5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            className={mergeClasses(
              'min-h-11 flex-row items-center justify-center gap-1.5 rounded-[14px] px-1 active:opacity-70',
              widthClass,
              isSelected ? 'bg-raised' : 'bg-track',
            )}
            style={isSelected ? SELECTED_STYLE : undefined}
          >
            {option.icon && !isCompact && (
              <Icon name={option.icon} size={16} color={isSelected ? 'primary' : 'muted'} />
            )}
            <Text
              variant="label"
              maxFontSizeMultiplier={1.4}
              className={mergeClasses(
                'shrink text-center text-sm',
                isSelected ? 'text-primary' : 'text-muted',
              )}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
