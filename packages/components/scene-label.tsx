import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PixelText } from './ui/pixel-text';

/** A figure over the top left corner of a card's scene. */
export function SceneLabel({ text }: { text: string }): ReactNode {
  return (
    <View className="absolute left-2 top-2 rounded-full bg-background px-2 py-0.5">
      <PixelText size="small">{text}</PixelText>
    </View>
  );
}
