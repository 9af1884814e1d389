import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ label, isSelected, onSelect }: RadioRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      className={`min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-2 active:opacity-60 ${isSelected ? 'bg-primary-tint' : ''}`}
    >
      <Text className={`flex-1 ${isSelected ? 'font-semibold text-primary' : ''}`}>{label}</Text>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={22}
        color={isSelected ? 'primary' : 'muted'}
      />
    </Pressable>
  );
}
