import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { SLIME_COLORS } from './slime-colors';

interface SlimeColorPickerProps {
  value: number;
  onChange: (color: number) => void;
}

export function SlimeColorPicker({ value, onChange }: SlimeColorPickerProps): ReactNode {
  const { t } = useTranslation();

  function selectColor(color: number): void {
    playSelectionHaptic();
    onChange(color);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('items.slimeColor')}
      className="flex-row flex-wrap gap-y-1"
    >
      {SLIME_COLORS.map(({ name, swatch }, color) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`items.colors.${name}`)}
          aria-checked={color === value}
          onPress={() => selectColor(color)}
          className="w-1/5 items-center active:opacity-70"
        >
          <View
            className={mergeClasses(
              'h-12 w-12 rounded-full border-[3px] p-[3px]',
              color === value ? 'border-primary' : 'border-background',
            )}
          >
            <View className="flex-1 rounded-full" style={{ backgroundColor: swatch }} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
