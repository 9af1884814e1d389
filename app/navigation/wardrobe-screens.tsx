import type { ReactNode } from 'react';

import type { StackScreens } from './routes';

export const wardrobeScreens: StackScreens = {};

export function WardrobeEffects(): ReactNode {
  return null;
}
