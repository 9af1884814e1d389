import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUser } from '@/packages/api/queries/user';
import { Sprite, type SpriteName } from '@/packages/sprites/sprite';

import { CardText } from './card-text';
import { CARD_COLORS, CARD_FOOTER_HEIGHT } from './card-theme';

const REGULAR_FACE = { fontFamily: 'Galmuri11' };
/** The most characters that three large figures fit on one line, in any language. */
const MAX_LARGE_CHARACTER_COUNT = 11;

interface CardStat {
  glyph: SpriteName;
  value: string;
  label: string;
}

/** A card's three figures above the user's name and, unless the user has Pro, the watermark. */
export function CardFooter({ stats }: { stats: CardStat[] }): ReactNode {
  const { displayName, isPro } = useUser();
  const characterCount = stats.map(({ value }) => value).join('').length;
  const valueSize = characterCount > MAX_LARGE_CHARACTER_COUNT ? 'medium' : 'large';

  return (
    <View
      className="px-5"
      style={{ height: CARD_FOOTER_HEIGHT, backgroundColor: CARD_COLORS.dark }}
    >
      <View className="flex-1 flex-row items-center justify-between">
        {stats.map(({ glyph, value, label }) => (
          <View key={label}>
            <View className="flex-row items-center gap-1.5">
              <Sprite name={glyph} scale={2} />
              <CardText size={valueSize}>{value}</CardText>
            </View>
            <CardText color="muted" style={REGULAR_FACE}>
              {label}
            </CardText>
          </View>
        ))}
      </View>
      <View
        className="h-10 flex-row items-center gap-1.5 border-t-2"
        style={{ borderColor: CARD_COLORS.divider }}
      >
        <CardText numberOfLines={1} className="flex-1 py-2" style={REGULAR_FACE}>
          {displayName}
        </CardText>
        {!isPro && (
          <>
            <Sprite name="glyph/seed" scale={2} />
            <CardText color="success">Mossbit</CardText>
          </>
        )}
      </View>
    </View>
  );
}
