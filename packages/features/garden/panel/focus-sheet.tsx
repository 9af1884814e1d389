import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { focusValues, type Focus } from '@/packages/api/types';
import { Icon } from '@/packages/components/ui/icon';
import { Sheet } from '@/packages/components/ui/sheet';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { playSelectionHaptic } from '@/packages/platform/haptics';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

const FOCUS_SPRITES: Record<Focus, SpriteName> = {
  grow: 'plant/tulip-4',
  decor: 'decor/decor_fountain',
  harvest: 'decor/decor_wheelbarrow',
};

interface FocusOptionProps {
  focus: Focus;
  isSelected: boolean;
  onSelect: () => void;
}

function FocusOption({ focus, isSelected, onSelect }: FocusOptionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      className={mergeClasses(
        'min-h-[76px] flex-row items-center gap-3 rounded-3xl px-4 py-2 active:opacity-70',
        isSelected ? 'bg-primary-tint' : 'bg-surface',
      )}
    >
      <View className="w-12 items-center">
        <Sprite name={FOCUS_SPRITES[focus]} />
      </View>
      <View className="flex-1">
        <Text variant="subheading">{t(`garden.focus.names.${focus}`)}</Text>
        <Text variant="caption">{t(`garden.focus.descriptions.${focus}`)}</Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Pressable>
  );
}

export interface FocusControlProps {
  value: Focus;
  onChange: (focus: Focus) => void;
}

interface FocusSheetProps extends FocusControlProps {
  onClose: () => void;
}

export function FocusSheet({ value, onChange, onClose }: FocusSheetProps): ReactNode {
  const { t } = useTranslation();

  function selectFocus(focus: Focus): void {
    playSelectionHaptic();
    onChange(focus);
    onClose();
  }

  return (
    <Sheet title={t('garden.focus.label')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('garden.focus.label')} className="gap-2">
        {focusValues.map((focus) => (
          <FocusOption
            key={focus}
            focus={focus}
            isSelected={focus === value}
            onSelect={() => selectFocus(focus)}
          />
        ))}
      </View>
    </Sheet>
  );
}
