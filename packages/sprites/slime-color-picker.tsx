import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';

import { SlimeAvatar } from './slime-avatar';
import { SLIME_COLOR_NAMES } from './slime-color-names';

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
      className="-m-0.5 flex-row flex-wrap"
    >
      {SLIME_COLOR_NAMES.map((name, color) => (
        <Pressable
          key={name}
          role="radio"
          aria-label={t(`items.colors.${name}`)}
          aria-checked={color === value}
          onPress={() => selectColor(color)}
          className="w-1/5 p-0.5 active:opacity-70"
        >
          <View
            className={mergeClasses(
              'h-14 items-center justify-end rounded-2xl border-2 pb-0.5',
              color === value ? 'border-primary bg-primary-tint' : 'border-surface bg-surface',
            )}
          >
            <SlimeAvatar slime={{ color, sproutLevel: 1 }} scale={2} />
          </View>
        </Pressable>
      ))}
    </View>
  );
}
