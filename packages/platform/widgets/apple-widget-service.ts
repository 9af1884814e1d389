import { ExtensionStorage } from '@bacons/apple-targets';

import type { WatchConnectivityModule } from '@/modules/watch-connectivity';

import type { WidgetService } from './widget-service';

// targets/_shared/SummaryStore.swift has the same two values.
const APP_GROUP = 'group.app.mossbit';
const SUMMARY_KEY = 'summary';

export function createAppleWidgetService(watch: WatchConnectivityModule): WidgetService {
  const storage = new ExtensionStorage(APP_GROUP);

  return {
    async saveSummary(summary) {
      const json = JSON.stringify(summary);
      storage.set(SUMMARY_KEY, json);
      ExtensionStorage.reloadWidget();
      await watch.updateContext({ [SUMMARY_KEY]: json });
    },

    async clearSummary() {
      storage.remove(SUMMARY_KEY);
      ExtensionStorage.reloadWidget();
      await watch.updateContext({ [SUMMARY_KEY]: '' });
    },
  };
}
