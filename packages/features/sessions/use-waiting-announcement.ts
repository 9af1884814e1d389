import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getSessionStatus } from '@/packages/api/queries/sessions';
import { useServerEvent } from '@/packages/api/use-server-event';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { playImpactHaptic } from '@/packages/platform/haptics';

/** Signals a new wait by touch and to screen readers, which need no notification permission. */
export function useWaitingAnnouncement(): void {
  const { t } = useTranslation();

  useServerEvent('session:waiting', (session) => {
    if (getSessionStatus(session) !== 'waiting') return;
    playImpactHaptic();
    AccessibilityInfo.announceForAccessibility(
      t('sessions.headline.waiting', { tool: TOOL_NAMES[session.tool] }),
    );
  });
}
