import type { PlantKind } from '@/packages/api/types';

import { joinFrames, Raster, type SpriteSet } from '../../lib';
import { drawGrid } from '../../palette';
import { addRampOutline, drawOutlinedGrid } from '../outlined-grid';

import * as borderFlowers from './border-flowers';
import * as crops from './crops';
import { addMarker, SEED_GRID, SEEDLING_GRIDS } from './early-stages';
import * as meadowFlowers from './meadow-flowers';
import type { PlantSource } from './plant-source';
import { bonsai, crystalBloom, flytrap, lotus, moonflower, orchid } from './rare-plants';
import * as woodlandPlants from './woodland-plants';

const PLANT_SOURCES: Record<PlantKind, PlantSource> = {
  ...meadowFlowers,
  ...woodlandPlants,
  ...borderFlowers,
  ...crops,
  lotus,
  bonsai,
  orchid,
  flytrap,
  moonflower,
  crystal_bloom: crystalBloom,
};

/** The share of a plant's rows, from the top, that leans in the second sway frame. */
const LEANING_ROW_RATIO = 0.6;

function drawStages(plant: PlantSource): Raster[] {
  const emblem = drawGrid(plant.emblem, plant.primary, plant.secondary);
  const drawStage = (grid: string): Raster => drawOutlinedGrid({ ...plant, grid });
  return [
    addMarker(drawStage(SEED_GRID), emblem),
    addMarker(drawStage(SEEDLING_GRIDS[plant.seedlingType]), emblem),
    drawStage(plant.young),
    drawStage(plant.budding),
    drawStage(plant.mature),
  ];
}

function drawSwayFrame(plant: PlantSource, leanOffset: number): Raster {
  const upright = drawGrid(plant.mature, plant.primary, plant.secondary);
  const frame = new Raster(upright.width + 2, upright.height);
  upright.forEachPixel((x, y, color) => {
    frame.setPixel(x + 1 + (y < upright.height * LEANING_ROW_RATIO ? leanOffset : 0), y, color);
  });
  return addRampOutline(frame);
}

function drawSwayStrip(plant: PlantSource): Raster {
  return joinFrames([drawSwayFrame(plant, 0), drawSwayFrame(plant, plant.isRigid ? 0 : 1)]);
}

export const plantSprites: SpriteSet = Object.fromEntries(
  Object.entries(PLANT_SOURCES).flatMap(([kind, plant]) => [
    ...drawStages(plant).map((raster, stage) => [`plant/${kind}-${stage}`, raster] as const),
    [`sway/${kind}`, drawSwayStrip(plant)] as const,
  ]),
);
