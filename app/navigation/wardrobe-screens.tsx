import { DecorScreen } from '../screens/decor-screen';
import { WardrobeScreen } from '../screens/wardrobe-screen';

import type { StackScreens } from './routes';

export { UnlockAnnouncement as WardrobeEffects } from '@/packages/features/wardrobe/unlock-announcement';

export const wardrobeScreens: StackScreens = { Wardrobe: WardrobeScreen, Decor: DecorScreen };
