export interface WidgetService {
  /** Puts the widgets and the watch in their signed-out state. */
  clearSummary(): Promise<void>;
}
