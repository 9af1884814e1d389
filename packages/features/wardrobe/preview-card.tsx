import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { useThemeSkyPhase } from '@/packages/lib/use-theme-sky-phase';
import { Landscape } from '@/packages/sprites/landscape';

const HEIGHT_IN_ART_PIXELS = 46;

/** Points per art pixel. A compact layout gets a smaller preview, to leave room for the grids. */
export function usePreviewScale(): number {
  return useIsCompactHeight() ? 3 : 4;
}

interface PreviewCardProps {
  /** A row of chips and buttons over the picture. */
  overlay?: ReactNode;
  children: ReactNode;
}

export function PreviewCard({ overlay, children }: PreviewCardProps): ReactNode {
  const scale = usePreviewScale();
  const season = useSeason();
  const skyPhase = useThemeSkyPhase();
  return (
    <View className="overflow-hidden rounded-3xl">
      <Landscape
        season={season}
        skyPhase={skyPhase}
        scale={scale}
        height={HEIGHT_IN_ART_PIXELS * scale}
      >
        {children}
      </Landscape>
      <View pointerEvents="box-none" className="absolute inset-2 flex-row items-start">
        {overlay}
      </View>
    </View>
  );
}
