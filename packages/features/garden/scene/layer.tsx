import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AREA_WIDTH } from '@/packages/sprites/garden-layout';

import { toPoints } from './geometry';

const LAYER_WIDTH = toPoints(AREA_WIDTH);

interface LayerProps {
  /** The horizon's distance from the top of the scene, in points. */
  top: number;
  isInteractive?: boolean;
  children: ReactNode;
}

/** The coordinate space of scene sprites: one area wide, centered, starting at the horizon. */
export function Layer({ top, isInteractive = false, children }: LayerProps): ReactNode {
  return (
    <View
      // A flattened layer would let its children's `zIndex` reach above later layers.
      collapsable={false}
      pointerEvents={isInteractive ? 'box-none' : 'none'}
      className="absolute bottom-0 left-1/2"
      style={{ top, width: LAYER_WIDTH, marginLeft: -LAYER_WIDTH / 2 }}
    >
      {children}
    </View>
  );
}

export function Tint({ color }: { color: string | undefined }): ReactNode {
  if (!color) return null;
  return (
    <View className="pointer-events-none absolute inset-0" style={{ backgroundColor: color }} />
  );
}
