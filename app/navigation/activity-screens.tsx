import type { ReactNode } from 'react';

import type { StackScreens } from './routes';

export const activityScreens: StackScreens = {};

export function ActivityEffects(): ReactNode {
  return null;
}
