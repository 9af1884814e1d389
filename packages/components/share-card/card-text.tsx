import type { ComponentProps, ReactNode } from 'react';

import { PixelText } from '../ui/pixel-text';

import { CARD_COLORS } from './card-theme';

type CardTextProps = ComponentProps<typeof PixelText> & { color?: keyof typeof CARD_COLORS };

/** Pixel text that ignores the theme and the system's text size, since a card's size is fixed. */
export function CardText({ color = 'light', style, ...props }: CardTextProps): ReactNode {
  return (
    <PixelText
      size="small"
      allowFontScaling={false}
      style={[{ color: CARD_COLORS[color] }, style]}
      {...props}
    />
  );
}
