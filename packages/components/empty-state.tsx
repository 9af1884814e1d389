import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Slime } from '@/packages/api/types';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

import { Text } from './ui/text';

interface EmptyStateProps {
  slime: Slime;
  title: string;
  message: string;
  /** The next step, usually one button. */
  children?: ReactNode;
}

export function EmptyState({ slime, title, message, children }: EmptyStateProps): ReactNode {
  const scale = useIsCompactHeight() ? 2 : 4;
  return (
    <View className="grow items-center justify-center gap-2 px-4 pb-6 pt-2">
      <SlimeAvatar slime={slime} scale={scale} />
      <Text role="heading" variant="subheading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="mb-3 max-w-[320px] text-center text-muted">{message}</Text>
      {children}
    </View>
  );
}
