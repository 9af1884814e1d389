import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { CARD_COLORS, CARD_SIZE } from './card-theme';

interface CardCaptureLayerProps {
  cardRef: Ref<View>;
  card: ReactNode;
  /** An opaque screen, which hides the card. */
  children: ReactNode;
}

/**
 * Keeps a card mounted at its export size behind a screen. Its layout and images are therefore
 * ready before the user taps Share, and the image is the same on every phone.
 */
export function CardCaptureLayer({ cardRef, card, children }: CardCaptureLayerProps): ReactNode {
  return (
    <View className="flex-1 overflow-hidden">
      <View aria-hidden className="pointer-events-none absolute left-0 top-0">
        {/* A collapsed view has no native counterpart to capture. */}
        <View
          ref={cardRef}
          collapsable={false}
          testID="share-card"
          style={{ ...CARD_SIZE, backgroundColor: CARD_COLORS.dark }}
        >
          {card}
        </View>
      </View>
      {children}
    </View>
  );
}
