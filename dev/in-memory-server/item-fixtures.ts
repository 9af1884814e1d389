import {
  itemIdValues,
  unlockMetricValues,
  type Item,
  type ItemId,
  type ItemType,
  type UnlockMetric,
  type UnlockRule,
} from '@/packages/api/types';
import { getPlantKind, hasItemType } from '@/packages/sprites/item-ids';

import type { ServerState } from './handler-types';

const PRO_ITEM_IDS: ItemId[] = [
  'hat_cat_ears',
  'hat_crown',
  'hat_pirate',
  'outfit_cape',
  'outfit_armor',
  'weapon_staff',
  'weapon_laser_sword',
  'eyes_shades',
  'eyes_stars',
  'decor_pinwheel',
  'decor_telescope',
  'decor_stone_lantern',
  'decor_arcade',
  'seed_lotus',
  'seed_bonsai',
  'seed_orchid',
  'seed_flytrap',
  'seed_moonflower',
  'seed_crystal_bloom',
];

const THRESHOLDS: Record<UnlockMetric, Partial<Record<ItemId, number>>> = {
  commits: {
    hat_cap: 1,
    weapon_sword: 10,
    decor_mailbox: 25,
    hat_builder: 100,
    weapon_hammer: 500,
    decor_gnome: 1000,
    weapon_keyboard: 2500,
  },
  streak: { hat_beanie: 3, decor_birdhouse: 5, outfit_raincoat: 14, decor_campfire: 30 },
  hours: {
    decor_lantern: 1,
    outfit_overalls: 5,
    hat_headphones: 10,
    eyes_sleepy: 25,
    decor_fountain: 50,
    outfit_hoodie: 100,
    decor_well: 300,
    hat_wizard: 1000,
  },
  kudos_received: { hat_party: 5 },
  harvests: {
    seed_sunflower: 1,
    seed_lavender: 3,
    seed_carrot: 5,
    seed_bluebell: 8,
    decor_wheelbarrow: 10,
    seed_pumpkin: 12,
    seed_mushroom: 16,
    seed_rose: 22,
    seed_fern: 30,
    hat_flower_crown: 35,
    seed_tomato: 40,
    seed_cactus: 50,
    seed_dandelion: 65,
    decor_beehive: 75,
    seed_corn: 85,
    seed_hydrangea: 110,
    seed_watermelon: 140,
    seed_bamboo: 180,
    seed_grapevine: 250,
    seed_lily: 350,
  },
  languages: { eyes_glasses: 3, hat_chef: 8 },
  tools: { outfit_bow_tie: 2 },
  tests_passed: {
    eyes_wink: 1,
    weapon_bug_net: 25,
    decor_scarecrow: 75,
    decor_rubber_duck: 250,
    outfit_lab_coat: 1000,
  },
  kudos_sent: { weapon_heart_wand: 10 },
};

const TOTALS: Record<UnlockMetric, number> = {
  commits: 164,
  tests_passed: 212,
  streak: 12,
  hours: 138,
  tools: 3,
  languages: 5,
  harvests: 57,
  kudos_sent: 7,
  kudos_received: 3,
};

function findUnlockRule(itemId: ItemId, isEmpty: boolean): UnlockRule | undefined {
  for (const metric of unlockMetricValues) {
    const threshold = THRESHOLDS[metric][itemId];
    if (threshold) {
      return { metric, threshold, progress: isEmpty ? 0 : Math.min(TOTALS[metric], threshold) };
    }
  }
  return undefined;
}

export function createItems({ isEmpty, user }: ServerState, newItemIds: ItemId[] = []): Item[] {
  return itemIdValues.map((id) => {
    const proOnly = PRO_ITEM_IDS.includes(id);
    const unlockRule = findUnlockRule(id, isEmpty);
    const isEarned = !unlockRule || unlockRule.progress === unlockRule.threshold;
    const isOwned = proOnly ? user.isPro : isEarned;
    return {
      id,
      type: id.split('_')[0] as ItemType,
      plantKind: hasItemType(id, 'seed') ? getPlantKind(id) : undefined,
      proOnly,
      unlockRule,
      isOwned,
      isLocked: !isOwned,
      isNew: newItemIds.includes(id),
      equipped: Object.values(user.slime).includes(id),
    };
  });
}
