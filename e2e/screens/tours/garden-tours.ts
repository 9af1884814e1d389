import { goBack, pressButtons, pressClose, selectOption, showGarden, unlockItems } from '../steps';
import type { Tour } from './tour';

const AWAY_SUMMARY = {
  elapsedSeconds: 8 * 3600,
  energyEarned: 378,
  energySpent: 358,
  actionCounts: { plant: 4, water: 127, prune: 3, harvest: 6, build: 3 },
  previousSproutLevel: 3,
};

export const GARDEN_TOURS: Tour[] = [
  {
    name: 'garden',
    scenario: 'full',
    states: {
      Garden: [],
      Energy: [pressButtons('garden.energy.label')],
      Plant: [pressClose, pressButtons('items.plants.tulip')],
      Decor: [pressButtons('items.names.decor_bench')],
      'Remove decor': [pressButtons('garden.plot.remove')],
      'Move decor': [pressClose, pressButtons('garden.plot.move')],
      'Empty plot': [pressButtons('common.cancel', 'garden.plot.empty')],
      Slime: [pressButtons('garden.slime.title')],
      Agent: [pressButtons('garden.agent.label')],
      'New items': [pressClose, unlockItems],
      'Sprout level': [
        pressButtons('wardrobe.unlock.dismiss'),
        showGarden({ plantCount: 40, summary: AWAY_SUMMARY }),
      ],
      'Away summary': [pressClose],
    },
  },
  {
    name: 'seasons',
    scenario: 'full',
    isVisualOnly: true,
    states: {
      'Large garden': [showGarden({ plantCount: 98, weather: 'cloud' })],
      'Winter snow': [showGarden({ plantCount: 18, season: 'winter', weather: 'snow' })],
      'Autumn dusk': [showGarden({ plantCount: 18, season: 'autumn', time: '18:30' })],
      'Summer night': [showGarden({ plantCount: 18, season: 'summer', time: '22:00' })],
      'Rain at dawn': [showGarden({ plantCount: 6, weather: 'rain', time: '06:00' })],
    },
  },
  {
    name: 'wardrobe',
    scenario: 'full',
    states: {
      Hats: [pressButtons('garden.wardrobe')],
      'Locked item': [pressButtons('items.names.hat_wizard')],
      'Pro item': [pressButtons('items.names.hat_pirate')],
      Outfits: [pressClose, selectOption('wardrobe.types.outfit')],
      Colors: [pressButtons('items.slimeColor')],
      Decor: [goBack, pressButtons('garden.decor')],
      'Owned decor': [pressButtons('items.names.decor_fountain')],
      Seed: [selectOption('wardrobe.types.seed'), pressButtons('items.plants.sunflower')],
    },
  },
];
