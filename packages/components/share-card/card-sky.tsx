import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Season } from '@/packages/api/types';
import { HorizonStrip } from '@/packages/sprites/horizon-strip';
import type { SkyPhase } from '@/packages/sprites/landscape';
import { Sprite } from '@/packages/sprites/sprite';

interface CardSkyProps {
  season: Season;
  skyPhase: SkyPhase;
  /** Sets the height. */
  style: ViewStyle;
}

/** Hills under a cloudless sky, which leaves room for a card's title. */
export function CardSky({ season, skyPhase, style }: CardSkyProps): ReactNode {
  return (
    <View className="overflow-hidden" style={style}>
      <Sprite name={`landscape/zenith-${skyPhase}`} style={{ width: '100%', height: '100%' }} />
      <HorizonStrip name={`landscape/sky-${skyPhase}`} />
      <HorizonStrip name={`landscape/hills-${season}-${skyPhase}`} />
    </View>
  );
}
