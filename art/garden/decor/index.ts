import type { ItemId } from '@/packages/api/types';

import type { SpriteSet } from '../../lib';
import { drawShadowedGrid, type GridSource } from '../outlined-grid';

import { arcade, bench, lantern, mailbox, telescope, wheelbarrow } from './furniture';
import { beehive, birdhouse, gnome, pinwheel, rubberDuck, scarecrow } from './ornaments';
import { campfire, fountain, stoneLantern, well } from './stonework';

const DECOR_SOURCES: Record<Extract<ItemId, `decor_${string}`>, GridSource> = {
  decor_arcade: arcade,
  decor_beehive: beehive,
  decor_bench: bench,
  decor_birdhouse: birdhouse,
  decor_campfire: campfire,
  decor_fountain: fountain,
  decor_gnome: gnome,
  decor_lantern: lantern,
  decor_mailbox: mailbox,
  decor_pinwheel: pinwheel,
  decor_rubber_duck: rubberDuck,
  decor_scarecrow: scarecrow,
  decor_stone_lantern: stoneLantern,
  decor_telescope: telescope,
  decor_well: well,
  decor_wheelbarrow: wheelbarrow,
};

export const decorSprites: SpriteSet = Object.fromEntries(
  Object.entries(DECOR_SOURCES).map(([itemId, source]) => [
    `decor/${itemId}`,
    drawShadowedGrid(source),
  ]),
);
