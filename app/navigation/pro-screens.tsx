import type { ReactNode } from 'react';

import type { StackScreens } from './routes';

export const proScreens: StackScreens = {};

export function ProEffects(): ReactNode {
  return null;
}
