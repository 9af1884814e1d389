import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from './icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 rounded-2xl bg-track pl-4 pr-2">
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        className="min-h-12 min-w-0 flex-1 text-[17px] text-foreground outline-none placeholder:text-muted"
      />
    </View>
  );
}
