import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, OverlapWidget } from 'react-native-android-widget';

import { SPRITES } from '@/packages/sprites/generated';
import { getSpriteSize, type SpriteName } from '@/packages/sprites/sprite';

/** In art pixels, as art/widgets.ts draws it. */
const BACKDROP_SIZE = { width: 39, height: 52 };
/** From the bottom of the backdrop to the slime, in art pixels. */
const BASELINE_OFFSET = 7;

export function WidgetSprite({ name, scale }: { name: SpriteName; scale: number }): ReactElement {
  const { width, height } = getSpriteSize(name, scale);
  return <ImageWidget image={SPRITES[name].source} imageWidth={width} imageHeight={height} />;
}

export function WidgetSlime({
  layers,
  scale,
}: {
  layers: SpriteName[];
  scale: number;
}): ReactElement {
  return (
    <OverlapWidget>
      {layers.map((name) => (
        <WidgetSprite key={name} name={name} scale={scale} />
      ))}
    </OverlapWidget>
  );
}

export function getSceneWidth(height: number): number {
  return Math.round((height * BACKDROP_SIZE.width) / BACKDROP_SIZE.height);
}

export function WidgetScene({
  layers,
  height,
}: {
  layers: SpriteName[];
  height: number;
}): ReactElement {
  const width = getSceneWidth(height);
  const scale = height / BACKDROP_SIZE.height;
  return (
    <OverlapWidget style={{ width, height }}>
      <ImageWidget
        image={require('@/assets/images/widget-backdrop.png')}
        imageWidth={width}
        imageHeight={height}
      />
      <FlexWidget
        style={{
          width,
          height,
          alignItems: 'center',
          justifyContent: 'flex-end',
          paddingBottom: Math.round(BASELINE_OFFSET * scale),
        }}
      >
        <WidgetSlime layers={layers} scale={scale} />
      </FlexWidget>
    </OverlapWidget>
  );
}
