import {
  areaThemeValues,
  itemIdValues,
  plantKindValues,
  type EnergyToday,
  type Garden,
  type GardenAction,
  type Plot,
  type TickResult,
  type TickSummary,
} from '@/packages/api/types';
import { hasItemType } from '@/packages/sprites/item-ids';

import { getTimestampMinutesAgo } from './timestamps';

const COLUMN_COUNT = 6;
const PLOTS_PER_AREA = 24;
const PLANTS_PER_DECOR_ITEM = 5;
const DECOR_ITEM_IDS = itemIdValues.filter((itemId) => hasItemType(itemId, 'decor'));
const [FIRST_THEME, ...REPEATING_THEMES] = areaThemeValues;

const ENERGY_TODAY: EnergyToday = {
  earned: 378,
  spent: 358,
  sources: [
    { kind: 'minutes', count: 206, energy: 206, unitCount: 1, unitEnergy: 1 },
    { kind: 'commits', count: 5, energy: 100, unitCount: 1, unitEnergy: 20 },
    { kind: 'tests', count: 6, energy: 60, unitCount: 1, unitEnergy: 10 },
    { kind: 'edits', count: 124, energy: 12, unitCount: 10, unitEnergy: 1, dailyCap: 30 },
  ],
};

export function createPlot(id: number, content: Partial<Plot> = {}): Plot {
  return {
    stage: 0,
    isHarvestable: false,
    ...content,
    id,
    x: id % COLUMN_COUNT,
    y: Math.floor(id / COLUMN_COUNT),
    areaIndex: Math.floor(id / PLOTS_PER_AREA),
  };
}

/** Grown plants with decor between them. The last three plants are at stages 3, 2 and 1. */
function createPlotContents(plantCount: number): Partial<Plot>[] {
  return Array.from({ length: plantCount }, (_, index): Partial<Plot>[] => {
    const stage = Math.min(plantCount - index, 4);
    const plant = {
      plantKind: plantKindValues[index % plantKindValues.length],
      stage,
      progress: { wateringCount: 2, requiredWateringCount: 5, needsPruning: stage === 3 },
    };
    const decorIndex = (index + 1) / PLANTS_PER_DECOR_ITEM - 1;
    if (!Number.isInteger(decorIndex)) return [plant];
    return [plant, { decorItemId: DECOR_ITEM_IDS[decorIndex % DECOR_ITEM_IDS.length] }];
  }).flat();
}

export function createGarden(plantCount: number, overrides: Partial<Garden> = {}): Garden {
  const contents = createPlotContents(plantCount);
  const areaCount = Math.max(1, Math.ceil(contents.length / PLOTS_PER_AREA));
  return {
    energy: 20,
    energyToday: ENERGY_TODAY,
    focus: 'grow',
    nextActionKind: 'decor',
    nextActionCost: 25,
    season: 'spring',
    weather: 'sun',
    sproutLevel: 4,
    nextSproutPlantCount: 100,
    plantCount,
    seedCount: 5,
    harvestCount: plantCount,
    plantingCost: 5,
    lastTickAt: getTimestampMinutesAgo(1),
    areas: Array.from({ length: areaCount }, (_, index) => ({
      index,
      theme: index === 0 ? FIRST_THEME : REPEATING_THEMES[(index - 1) % REPEATING_THEMES.length],
    })),
    plots: Array.from({ length: areaCount * PLOTS_PER_AREA }, (_, id) =>
      createPlot(id, contents[id]),
    ),
    creatures: [
      { kind: 'butterfly', count: 2 },
      { kind: 'bee', count: 2 },
      { kind: 'bird', count: 1 },
    ],
    ...overrides,
  };
}

export function createEmptyGarden(): Garden {
  const sources = ENERGY_TODAY.sources.map((source) => ({ ...source, count: 0, energy: 0 }));
  return createGarden(0, {
    energy: 0,
    energyToday: { earned: 0, spent: 0, sources },
    nextActionKind: 'grow',
    nextActionCost: 5,
    sproutLevel: 1,
    nextSproutPlantCount: 5,
    creatures: [],
  });
}

export function createTickResult(
  garden: Garden,
  actions: GardenAction[] = [],
  summary: Partial<TickSummary> = {},
): TickResult {
  return {
    garden,
    actions,
    summary: {
      elapsedSeconds: 60,
      energyEarned: 0,
      energySpent: 0,
      actionCounts: { plant: 0, water: 0, prune: 0, harvest: 0, build: 0 },
      previousSproutLevel: garden.sproutLevel,
      ...summary,
    },
    unlockedItemIds: [],
  };
}
