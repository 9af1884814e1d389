import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { Text } from './ui/text';
import { ValueRow } from './value-row';

interface GlyphRowProps {
  glyph: SpriteName;
  title: string;
  description?: string;
  /** The figure, at the end of the row. */
  children: ReactNode;
}

export function GlyphRow({ glyph, title, description, children }: GlyphRowProps): ReactNode {
  return (
    <View accessible className="min-h-9 flex-row items-center gap-x-2.5">
      <View className="w-6 items-center">
        <Sprite name={glyph} scale={2} />
      </View>
      <View className="flex-1">
        <ValueRow value={children}>
          <Text variant="label">{title}</Text>
          {description !== undefined && <Text variant="caption">{description}</Text>}
        </ValueRow>
      </View>
    </View>
  );
}
