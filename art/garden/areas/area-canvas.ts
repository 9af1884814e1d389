import type { AreaTheme } from '@/packages/api/types';
import {
  AREA_HEIGHT,
  AREA_OVERHANG,
  AREA_WIDTH,
  type AreaLayout,
  type AreaVariant,
  getAreaLayout,
  mirrorX,
} from '@/packages/sprites/garden-layout';

import { createRandom, type Point, type Random, Raster } from '../../lib';
import type { GridSource } from '../outlined-grid';
import { drawProp } from '../scenery/prop-effects';
import type { SeasonPalette } from '../seasons';

const RANDOM_SEEDS: Record<AreaTheme, number> = {
  cottage: 198,
  pond: 224,
  orchard: 220,
  windmill: 238,
  tea_house: 232,
};

interface StandingObject extends Point {
  raster: Raster;
}

/**
 * One area while it is drawn. Methods take the area coordinates of variant 0 and mirror the
 * positions for variant 1, never the pixels, so that the light stays at the top left.
 */
export class AreaCanvas {
  /** The flat layer, without the overhang. */
  readonly ground = new Raster(AREA_WIDTH, AREA_HEIGHT);
  readonly layout: AreaLayout;
  readonly random: Random;
  private readonly objects: StandingObject[] = [];

  constructor(
    theme: AreaTheme,
    readonly variant: AreaVariant,
    readonly palette: SeasonPalette,
  ) {
    this.layout = getAreaLayout(theme, 0);
    this.random = createRandom(RANDOM_SEEDS[theme] + variant);
  }

  /** Converts area coordinates to a position on `ground`. */
  convertToGround<Shape extends Point>(shape: Shape): Shape {
    return { ...shape, x: AREA_WIDTH / 2 + mirrorX(shape.x, this.variant) };
  }

  /** Draws `raster` flat on the ground. */
  drawDecal(raster: Raster, point: Point): void {
    const { x, y } = this.convertToGround(point);
    this.ground.drawAnchored(raster, x, y);
  }

  /** Adds an object that covers the ones behind it. */
  addObject(raster: Raster, point: Point): void {
    this.objects.push({ raster, ...this.convertToGround(point) });
  }

  addProp(source: GridSource, point: Point): void {
    this.addObject(drawProp(source, this.palette), point);
  }

  flattenLayers(): Raster {
    const result = new Raster(AREA_WIDTH, AREA_OVERHANG + AREA_HEIGHT);
    result.drawRaster(this.ground, 0, AREA_OVERHANG);
    for (const { raster, x, y } of [...this.objects].sort((first, second) => first.y - second.y)) {
      result.drawAnchored(raster, x, y + AREA_OVERHANG);
    }
    return result;
  }
}
