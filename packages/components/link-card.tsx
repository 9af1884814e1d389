import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

import { Icon } from './ui/icon';
import { Text } from './ui/text';

interface LinkCardProps {
  /** A sprite before the text. Large text takes its place. */
  leading: ReactNode;
  title: string;
  description: string;
  isTinted?: boolean;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({
  leading,
  title,
  description,
  isTinted = false,
  onPress,
}: LinkCardProps): ReactNode {
  const isCompact = useIsCompactWidth();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-3xl px-4 py-3.5 active:opacity-70 ${isTinted ? 'bg-primary-tint' : 'bg-surface'}`}
    >
      {!isCompact && <View className="min-w-[33px] items-center">{leading}</View>}
      <View className="flex-1">
        <Text variant="subheading">{title}</Text>
        <Text variant="caption">{description}</Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
