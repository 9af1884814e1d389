import type { ReactNode } from 'react';

import { AnimatedSlime } from '@/packages/sprites/animated-slime';

export function WelcomeScene(): ReactNode {
  return <AnimatedSlime slime={{ color: 0, sproutLevel: 4, weapon: 'weapon_trowel' }} />;
}
