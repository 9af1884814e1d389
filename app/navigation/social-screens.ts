import type { StackScreens } from './routes';

export const socialScreens: StackScreens = {};
