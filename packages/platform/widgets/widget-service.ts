import type { WidgetSummary } from './widget-summary';

export interface WidgetService {
  /** Stores `summary` where the widgets and the watch read it, and has them redraw. */
  saveSummary(summary: WidgetSummary): Promise<void>;
  /** Puts the widgets and the watch in their signed-out state. */
  clearSummary(): Promise<void>;
}
