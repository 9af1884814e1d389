import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/packages/components/ui/card';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';

interface SceneCardProps {
  stats: { value: string; label: string }[];
  /** The scene. */
  children: ReactNode;
}

/** A team's or member's scene, over their figures. */
export function SceneCard({ stats, children }: SceneCardProps): ReactNode {
  return (
    <Card className="overflow-hidden p-0">
      {children}
      <View className="flex-row flex-wrap gap-x-3 gap-y-2 px-4 py-3">
        {stats.map(({ value, label }) => (
          <View key={label} accessible className="min-w-[40%] grow">
            <PixelText>{value}</PixelText>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
