import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '@/packages/lib/formatters';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { PixelText } from './ui/pixel-text';
import { Text } from './ui/text';

interface GlyphCountProps {
  glyph: SpriteName;
  count: number;
  label: string;
  detail?: string;
}

/** A count beside its glyph. Up to three share a line of a wrapping row. */
export function GlyphCount({ glyph, count, label, detail }: GlyphCountProps): ReactNode {
  const { formatNumber } = useFormatters();
  return (
    <View accessible className="min-w-[28%] max-w-full grow">
      <View className="flex-row items-center gap-2">
        <Sprite name={glyph} scale={2} />
        <PixelText size="large">{formatNumber(count)}</PixelText>
      </View>
      <Text variant="caption" className="font-semibold text-foreground">
        {label}
      </Text>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
    </View>
  );
}
