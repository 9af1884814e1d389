import type { ItemId, Slime } from '@/packages/api/types';

interface Coder {
  userId: string;
  displayName: string;
  slime: Slime;
}

const DISPLAY_NAMES = `민서, はると, Sam, Noor, Amara, Lucas, Priya, 지호, Maximiliane Wolkenstein,
  さくら, Mateo, Ingrid, Kwame, Chloé, Wei, Oskar, Fatima, 도윤, Elena, ren_dev, Tomás, Aisha, ゆうと,
  Felix, Hana, Diego, Zoë, Arjun, 서연, Nils, Imani, Luca, Mei, Jonas, Leila, kaito, Sofia, Emeka,
  하준, Ivy, Marek, Talia, みお, Owen, Yara, Bruno, Anika, Theo, 수아, Kai`.split(/,\s+/);

const COLORS = [5, 3, 7, 1, 8, 2, 4, 6, 9, 0];
const SPROUT_LEVELS = [5, 2, 3, 1, 2, 4, 1];

const EQUIPMENT_SETS: Partial<Record<'hat' | 'outfit' | 'weapon' | 'eyes', ItemId>>[] = [
  { hat: 'hat_crown', eyes: 'eyes_happy' },
  { hat: 'hat_wizard' },
  { eyes: 'eyes_shades' },
  { hat: 'hat_beanie', outfit: 'outfit_scarf' },
  { hat: 'hat_flower_crown' },
  { hat: 'hat_headphones', outfit: 'outfit_hoodie' },
  { eyes: 'eyes_glasses' },
  { hat: 'hat_cap', eyes: 'eyes_wink' },
  { outfit: 'outfit_bow_tie' },
  { hat: 'hat_cat_ears' },
  {},
  { hat: 'hat_builder', weapon: 'weapon_hammer' },
  { hat: 'hat_chef' },
];

/** 50 other users, who fill the teams, the inbox and the feed. */
export const CODERS: Coder[] = DISPLAY_NAMES.map((displayName, index) => ({
  userId: `coder-${index}`,
  displayName,
  slime: {
    color: COLORS[index % COLORS.length],
    sproutLevel: SPROUT_LEVELS[index % SPROUT_LEVELS.length],
    ...EQUIPMENT_SETS[index % EQUIPMENT_SETS.length],
  },
}));
