import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AgentSession } from '@/packages/api/types';
import { LiveDot } from '@/packages/components/live-dot';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { Section } from '@/packages/components/ui/section';
import { Text } from '@/packages/components/ui/text';

import { SessionRow } from './session-row';
import { isLiveSession, listLiveSessions } from './session-status';

// The collapsed list has one row per live session, within these limits.
const MIN_ROW_COUNT = 2;
const MAX_ROW_COUNT = 5;

interface SessionListProps {
  sessions: AgentSession[];
  expandedId: string | undefined;
  onExpand: (sessionId: string | undefined) => void;
}

/** Lists the most urgent sessions and the expanded one, and the others on request. */
export function SessionList({ sessions, expandedId, onExpand }: SessionListProps): ReactNode {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const liveSessions = listLiveSessions(sessions).map(({ session }) => session);
  const sortedSessions = [
    ...liveSessions,
    ...sessions.filter((session) => !isLiveSession(session)),
  ];
  const rowCount = Math.min(Math.max(liveSessions.length, MIN_ROW_COUNT), MAX_ROW_COUNT);
  const mainSessions = sortedSessions.filter(
    ({ id }, index) => index < rowCount || id === expandedId,
  );
  const hiddenCount = sessions.length - mainSessions.length;

  return (
    <Section title={t('sessions.title')} trailing={<LiveCount count={liveSessions.length} />}>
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
            label={
              isShowingAll
                ? t('activity.showFewer')
                : t('activity.showMore', { count: hiddenCount })
            }
            onPress={() => setIsShowingAll(!isShowingAll)}
          />
        )}
      </Card>
    </Section>
  );
}

function LiveCount({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

  if (count === 0) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <LiveDot />
      <Text variant="caption">{t('sessions.liveCount', { count })}</Text>
    </View>
  );
}
