import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GardenActionKind } from '@/packages/api/types';

import { toPoints } from '../scene/geometry';
import { SpriteAnimation } from '../scene/scene-sprite';

/** Art pixels above the actor's feet. */
const ELEVATION = 3;

interface EquipmentProps {
  actionKind: GardenActionKind;
  /** Art pixels from the left edge of the actor's frame to its hand. */
  handX: number;
}

/** The seed bag, watering can, shears, basket or hammer of an actor that faces right. */
export function Equipment({ actionKind, handX }: EquipmentProps): ReactNode {
  return (
    <View
      className="pointer-events-none absolute"
      style={{ left: toPoints(handX), bottom: toPoints(ELEVATION) }}
    >
      <SpriteAnimation name={`equipment/${actionKind}`} frameDuration={2} />
    </View>
  );
}
