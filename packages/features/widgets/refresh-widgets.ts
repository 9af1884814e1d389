import { getErrorCode } from '@/packages/api/api-error';
import { readAuthSession } from '@/packages/api/auth-session-store';
import { createApiClient, unwrapResponse, type Transport } from '@/packages/api/client';
import type { Services } from '@/packages/platform/services';
import type { WidgetSummary } from '@/packages/platform/widgets/widget-summary';

import { buildWidgetSummary } from './build-widget-summary';

/** Resolves to null if the server has ended the sign-in. */
async function fetchSummary(transport: Transport, token: string): Promise<WidgetSummary | null> {
  const api = createApiClient(transport, () => token);
  try {
    const [summary, user] = await Promise.all([
      unwrapResponse(api.GET('/summary')),
      unwrapResponse(api.GET('/me')),
    ]);
    return buildWidgetSummary(summary, user.locale);
  } catch (error) {
    if (getErrorCode(error) === 'unauthorized') return null;
    throw error;
  }
}

/** Updates the widgets from the server without the app being mounted. */
export async function refreshWidgets(services: Services): Promise<void> {
  const { secureStorage, widgets } = services;
  const session = await readAuthSession(secureStorage);
  const summary = session && (await fetchSummary(services, session.token));

  // The user may have signed out or in during the request.
  const currentSession = await readAuthSession(secureStorage);
  if (currentSession?.userId !== session?.userId) return;

  await (summary ? widgets.saveSummary(summary) : widgets.clearSummary());
}
