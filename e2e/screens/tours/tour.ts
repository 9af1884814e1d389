import type { Scenario } from '@/dev/in-memory-server/in-memory-server';

import type { Step } from '../steps';

/** One start of the app. Each state's steps continue from the state before it. */
export interface Tour {
  name: string;
  scenario: Scenario;
  /** True when other tours already show axe every control and text style of these states. */
  isVisualOnly?: boolean;
  /** True when scrolling would reveal nothing new. */
  isFirstPageOnly?: boolean;
  states: Record<string, Step[]>;
}
