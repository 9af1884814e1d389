import { useEffect } from 'react';

import { useSummary } from '@/packages/api/queries/activity';
import { useUser } from '@/packages/api/queries/user';
import { useServices } from '@/packages/platform/services';

import { buildWidgetSummary } from './build-widget-summary';

/** Saves the widgets' summary whenever the figures, the slime or the language change. */
export function useWidgetSync(): void {
  const { widgets } = useServices();
  const { slime, locale } = useUser();
  const { data, isSuccess, isFetchedAfterMount } = useSummary();
  // The persisted query may be older than the summary that the background refresh saved.
  const entries = isSuccess && isFetchedAfterMount ? data.entries : undefined;

  useEffect(() => {
    if (entries) void widgets.saveSummary(buildWidgetSummary({ slime, entries }, locale));
  }, [widgets, slime, entries, locale]);
}
