import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { KeyValueStorage } from '../storage';

import type { WidgetService } from './widget-service';
import type { WidgetSummary } from './widget-summary';

/** The widget's `name` in app.config.ts. */
const WIDGET_NAME = 'Summary';
const SUMMARY_KEY = 'widget-summary';

/** `summary` is null while nobody is signed in. */
type WidgetRenderer = (summary: WidgetSummary | null, info: WidgetInfo) => WidgetRepresentation;

/** Call it at the entry point: Android also starts the bundle, without the app, to draw a widget. */
export function registerAndroidWidget(
  storage: KeyValueStorage,
  renderSummary: WidgetRenderer,
): WidgetService {
  async function renderStoredSummary(info: WidgetInfo): Promise<WidgetRepresentation> {
    return renderSummary(JSON.parse((await storage.getItem(SUMMARY_KEY)) ?? 'null'), info);
  }

  function redrawWidgets(): Promise<void> {
    return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredSummary });
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredSummary(widgetInfo)),
  );

  return {
    async saveSummary(summary) {
      await storage.setItem(SUMMARY_KEY, JSON.stringify(summary));
      await redrawWidgets();
    },

    async clearSummary() {
      await storage.removeItem(SUMMARY_KEY);
      await redrawWidgets();
    },
  };
}
