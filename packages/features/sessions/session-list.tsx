import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgentSession } from '@/packages/api/types';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';

import { SessionRow } from './session-row';
import { listLiveSessions } from './session-status';

const MIN_ROW_COUNT = 2;

interface SessionListProps {
  sessions: AgentSession[];
  expandedId: string | undefined;
  onExpand: (sessionId: string | undefined) => void;
}

/** Lists every live session, and the idle and ended ones on request. */
export function SessionList({ sessions, expandedId, onExpand }: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const liveSessions = listLiveSessions(sessions).map(({ session }) => session);
  const sortedSessions = [...new Set([...liveSessions, ...sessions])];
  const rowCount = Math.max(liveSessions.length, MIN_ROW_COUNT);
  const mainSessions = sortedSessions.filter(
    ({ id }, index) => index < rowCount || id === expandedId,
  );
  const hiddenCount = sessions.length - mainSessions.length;

  return (
    <Card role="group" aria-label={t('sessions.title')} className="p-1.5">
      {(isShowingAll ? sortedSessions : mainSessions).map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          isExpanded={session.id === expandedId}
          onPress={() => onExpand(session.id === expandedId ? undefined : session.id)}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          size="compact"
          label={t(isShowingAll ? 'sessions.hideEarlier' : 'sessions.showEarlier', {
            count: hiddenCount,
          })}
          onPress={() => setIsShowingAll(!isShowingAll)}
        />
      )}
    </Card>
  );
}
