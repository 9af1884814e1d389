import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CARD_SIZE } from './card-theme';

/** The narrowest width at which a card's parts do not overlap. */
const MIN_LAYOUT_WIDTH = 348;
const SCREEN_PADDING = 20;

/** Shows a card at its parent's width, scaled down on a narrow phone. */
export function CardPreview({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  // `onLayout` comes after the first frame, which would otherwise show a cropped card.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SCREEN_PADDING);
  const layoutWidth = Math.max(width, MIN_LAYOUT_WIDTH);
  const scale = width / layoutWidth;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      className="overflow-hidden rounded-3xl"
      style={{ height: CARD_SIZE.height * scale }}
    >
      <View style={{ width: layoutWidth, transform: [{ scale }], transformOrigin: 'top left' }}>
        {children}
      </View>
    </View>
  );
}
