import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { PixelText } from './pixel-text';
import { Text } from './text';

export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Card accessible className="min-w-[28%] grow px-3.5 py-3">
      <PixelText>{value}</PixelText>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

/** Up to three tiles a line. Tiles with long or large text wrap to the next. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
