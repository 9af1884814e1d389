import type { ReactNode } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';

import { type SpriteName, SPRITES } from './generated';

export type { SpriteName };

/** Points per art pixel. The generated images are exact at this scale on every density. */
export const DEFAULT_SCALE = 3;

export interface Size {
  width: number;
  height: number;
}

/** A newer server can name an item, plant or tool that this release has no sprite for. */
function hasSprite(name: SpriteName): boolean {
  return name in SPRITES;
}

/** Returns the sprite's size in points. */
export function getSpriteSize(name: SpriteName, scale = DEFAULT_SCALE): Size {
  if (!hasSprite(name)) return { width: 0, height: 0 };
  const { width, height } = SPRITES[name];
  return { width: width * scale, height: height * scale };
}

interface SpriteProps {
  name: SpriteName;
  /** Points per art pixel. */
  scale?: number;
  style?: StyleProp<ImageStyle>;
}

/** A decorative image: the control or text beside it carries the accessibility label. */
export function Sprite({ name, scale = DEFAULT_SCALE, style }: SpriteProps): ReactNode {
  if (!hasSprite(name)) return null;
  return (
    <Image
      source={SPRITES[name].source}
      style={[getSpriteSize(name, scale), style]}
      fadeDuration={0}
      accessibilityIgnoresInvertColors
      aria-hidden
      testID={name}
    />
  );
}
