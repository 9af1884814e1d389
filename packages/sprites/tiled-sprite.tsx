import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getSpriteSize, type Size, Sprite, type SpriteName } from './sprite';

interface TiledSpriteProps {
  name: SpriteName;
  scale?: number;
  /** Sets the position and size of the area to fill. */
  style: StyleProp<ViewStyle>;
}

/** Repeats a sprite from the top left. `resizeMode="repeat"` cannot set the size of a tile. */
export function TiledSprite({ name, scale, style }: TiledSpriteProps): ReactNode {
  const tileSize = getSpriteSize(name, scale);
  const [areaSize, setAreaSize] = useState<Size>(tileSize);
  const columnCount = Math.ceil(areaSize.width / tileSize.width);
  const rowCount = Math.ceil(areaSize.height / tileSize.height);

  const viewRef = useRef<View>(null);

  // `onLayout` comes after the first frame, which would show a single tile.
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view) setAreaSize({ width: view.offsetWidth, height: view.offsetHeight });
  }, []);

  return (
    <View
      ref={viewRef}
      className="overflow-hidden"
      style={style}
      onLayout={(event) => setAreaSize(event.nativeEvent.layout)}
    >
      {Array.from({ length: columnCount * rowCount }, (_, index) => (
        <Sprite
          key={index}
          name={name}
          scale={scale}
          style={{
            position: 'absolute',
            left: (index % columnCount) * tileSize.width,
            top: Math.floor(index / columnCount) * tileSize.height,
          }}
        />
      ))}
    </View>
  );
}
