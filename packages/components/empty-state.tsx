import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Slime } from '@/packages/api/types';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { Text } from './ui/text';

/** Where the slime's frame lies on the island, in art pixels. */
const SLIME_LEFT = 24;
const SLIME_TOP = 11;

interface EmptyStateProps {
  slime: Slime;
  /** Rain marks an error, and night being offline. */
  island?: 'day' | 'rain' | 'night';
  title: string;
  message: string;
  /** The next step, usually one button. */
  children?: ReactNode;
}

export function EmptyState({
  slime,
  island = 'day',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const scale = useIsCompactHeight() ? 2 : 3;
  return (
    <View className="grow items-center justify-center gap-2 px-4 pb-6 pt-2">
      <View>
        <Sprite name={`island/${island}`} scale={scale} />
        <View className="absolute" style={{ left: SLIME_LEFT * scale, top: SLIME_TOP * scale }}>
          <SlimeAvatar slime={slime} scale={scale} />
        </View>
      </View>
      <Text role="heading" variant="subheading" className="mt-2 text-center">
        {title}
      </Text>
      <Text className="mb-3 max-w-[340px] text-center text-muted">{message}</Text>
      {children}
    </View>
  );
}
