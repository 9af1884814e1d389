import { readAuthSession } from '@/packages/api/auth-session-store';
import type { PushData } from '@/packages/api/types';

import { callDevRoute } from '../dev-server';
import type { DevServices } from '../dev-services';

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

const POLL_INTERVAL_MS = 1000;

/** Reports each push recorded for the signed-in user from now on. Returns a function that stops. */
export function pollPushMessages(
  { connectivity, secureStorage }: DevServices,
  listener: (message: PushMessage) => void,
): () => void {
  const reportedCountByUserId = new Map<string, number>();

  async function reportNewMessages(): Promise<void> {
    const session = await readAuthSession(secureStorage);
    if (!session || !connectivity.isOnline) return;
    const messages = await callDevRoute<PushMessage[]>(`/push-messages?userId=${session.userId}`);
    const reportedCount = reportedCountByUserId.get(session.userId) ?? messages.length;
    reportedCountByUserId.set(session.userId, messages.length);
    messages.slice(reportedCount).forEach(listener);
  }

  // A failure needs no handling: the app shows that the server is down, and the next poll retries.
  const runPoll = (): void => void Promise.allSettled([reportNewMessages()]);
  runPoll();
  const timer = setInterval(runPoll, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
