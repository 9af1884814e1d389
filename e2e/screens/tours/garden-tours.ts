import { createGarden } from '@/dev/in-memory-server/garden-fixtures';
import type { GardenAction } from '@/packages/api/types';

import { goBack, pressButtons, pressClose, selectOption } from '../steps';

import {
  advanceClock,
  pressFocusSelector,
  scrollToArea,
  setNewItems,
  showGarden,
  startHighlight,
} from './garden-steps';
import type { Tour } from './tour';

const AWAY_SUMMARY = {
  elapsedSeconds: 8 * 3600,
  energyEarned: 378,
  energySpent: 358,
  actionCounts: { plant: 4, water: 127, prune: 3, harvest: 6, build: 3 },
  previousSproutLevel: 3,
};

const unlockItems = setNewItems(['hat_builder', 'decor_fountain']);

const GARDEN = createGarden(8, { sproutLevel: 2 });
const HIGHLIGHT_ACTIONS: GardenAction[] = [
  { kind: 'plant', plot: GARDEN.plots[8] },
  { kind: 'water', plot: GARDEN.plots[7] },
  { kind: 'prune', plot: GARDEN.plots[4] },
  { kind: 'harvest', plot: GARDEN.plots[3] },
  { kind: 'build', plot: GARDEN.plots[5] },
];
const HIGHLIGHT_STEP_MS = 1050;

export const GARDEN_TOURS: Tour[] = [
  {
    name: 'garden',
    scenario: 'full',
    states: {
      Garden: [],
      'Sprout level': [showGarden({ plantCount: 40, summary: AWAY_SUMMARY })],
      'Away summary': [pressClose],
      'New items': [
        pressClose,
        showGarden({ plantCount: 18, sproutLevel: 3, nextSproutPlantCount: 40 }),
        unlockItems,
      ],
      Energy: [setNewItems([]), pressButtons('garden.energy.label')],
      Slime: [pressClose, pressButtons('garden.slime.title')],
      Agent: [pressButtons('garden.agent.label')],
      Plant: [pressButtons('items.plants.hydrangea')],
      Decor: [pressButtons('items.names.decor_birdhouse')],
      'Remove decor': [pressButtons('garden.plot.remove')],
      'Move decor': [pressClose, pressButtons('garden.plot.move')],
      'Empty plot': [pressButtons('common.cancel', 'garden.plot.empty')],
      Focus: [pressClose, pressFocusSelector],
    },
  },
  {
    name: 'highlight',
    scenario: 'full',
    isVisualOnly: true,
    isFirstPageOnly: true,
    states: {
      Planting: [startHighlight(GARDEN, HIGHLIGHT_ACTIONS), advanceClock(1250)],
      Watering: [advanceClock(HIGHLIGHT_STEP_MS)],
      Pruning: [advanceClock(HIGHLIGHT_STEP_MS)],
      Harvesting: [advanceClock(HIGHLIGHT_STEP_MS)],
      Building: [advanceClock(HIGHLIGHT_STEP_MS + 350)],
    },
  },
  {
    name: 'seasons',
    scenario: 'full',
    isVisualOnly: true,
    isFirstPageOnly: true,
    states: {
      'Winter snow': [showGarden({ plantCount: 18, season: 'winter', weather: 'snow' })],
      'Winter night': [showGarden({ plantCount: 18, season: 'winter', time: '22:00' })],
      'Autumn day': [showGarden({ plantCount: 18, season: 'autumn', time: '12:00' })],
      'Autumn dusk': [showGarden({ plantCount: 18, season: 'autumn', time: '18:30' })],
      'Autumn night': [showGarden({ plantCount: 18, season: 'autumn', time: '22:00' })],
      'Summer night': [showGarden({ plantCount: 18, season: 'summer', time: '22:00' })],
      'Rain at dawn': [showGarden({ plantCount: 6, weather: 'rain', time: '06:00' })],
    },
  },
  {
    name: 'areas',
    scenario: 'full',
    isVisualOnly: true,
    isFirstPageOnly: true,
    states: {
      Cottage: [showGarden({ plantCount: 258, weather: 'cloud' })],
      Ducks: [scrollToArea(1)],
      Apples: [scrollToArea(2)],
      Wheat: [scrollToArea(3)],
      'Rock garden': [scrollToArea(4)],
      Koi: [scrollToArea(5)],
      Oranges: [scrollToArea(6)],
      Tulips: [scrollToArea(7)],
      'Hot spring': [scrollToArea(8)],
      Swans: [scrollToArea(9)],
      Plums: [scrollToArea(10)],
      Lavender: [scrollToArea(11)],
      Bamboo: [scrollToArea(12)],
    },
  },
  {
    name: 'wardrobe',
    scenario: 'full',
    states: {
      Hats: [unlockItems, pressButtons('garden.wardrobe')],
      'Locked item': [pressButtons('items.names.hat_wizard')],
      'Pro item': [pressButtons('items.names.hat_pirate')],
      Outfits: [selectOption('wardrobe.types.outfit')],
      Weapons: [selectOption('wardrobe.types.weapon')],
      Eyes: [selectOption('wardrobe.types.eyes')],
      Colors: [pressButtons('items.slimeColor')],
      Decor: [goBack, pressButtons('garden.decor')],
      'Owned decor': [pressButtons('items.names.decor_fountain')],
      Seeds: [selectOption('wardrobe.types.seed')],
      'Owned seed': [pressButtons('items.plants.rose')],
      'Planting a seed': [pressButtons('wardrobe.plant')],
      'No seeds': [
        pressButtons('common.cancel'),
        showGarden({ plantCount: 5, seedCount: 0 }),
        pressButtons('garden.plot.empty', 'garden.plot.chooseSeed', 'items.plants.tulip'),
      ],
    },
  },
];
