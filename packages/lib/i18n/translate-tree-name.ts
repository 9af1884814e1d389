import type { ForestTree } from '@/packages/api/types';

import { i18n } from '.';

/** "Large oak". */
export function translateTreeName({ size, species }: ForestTree): string {
  return i18n.t(`forest.sizes.${size}`, { species: i18n.t(`forest.species.${species}`) });
}
