import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { getSessionStatus } from '@/packages/api/queries/sessions';
import type { AgentSession } from '@/packages/api/types';
import { AgentAvatar } from '@/packages/components/agent-avatar';
import { Chip } from '@/packages/components/ui/chip';
import { Text } from '@/packages/components/ui/text';
import { mergeClasses } from '@/packages/lib/class-names';
import { useFormatters } from '@/packages/lib/formatters';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { useNow } from '@/packages/lib/use-now';
import { Sprite } from '@/packages/sprites/sprite';

import { isLiveSession, STATUS_STYLES } from './session-status';

interface SessionRowProps {
  session: AgentSession;
  isExpanded: boolean;
  onPress: () => void;
}

export function SessionRow({ session, isExpanded, onPress }: SessionRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const isCompactWidth = useIsCompactWidth();
  const status = getSessionStatus(session);
  const { tone, icon, pose } = STATUS_STYLES[status];

  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onPress}
      className={mergeClasses(
        'gap-2.5 rounded-2xl px-2.5 py-2 active:opacity-70',
        isExpanded ? 'bg-raised' : 'bg-surface',
      )}
    >
      <View className="flex-row items-center gap-2.5">
        {!isCompactWidth && <AgentAvatar tool={session.tool} pose={pose} scale={2} />}
        <View className="flex-1">
          {/* A long name moves the chip down. The minimum widths keep the caption below the name. */}
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text
              variant="label"
              className={mergeClasses(
                'min-w-[45%] max-w-full grow',
                !isLiveSession(session) && 'text-muted',
              )}
            >
              {session.project || t('sessions.noProject')}
            </Text>
            <Chip tone={tone} icon={icon} label={t(`sessions.status.${status}`)} />
            <Text variant="caption" className="min-w-[55%] max-w-full">
              {TOOL_NAMES[session.tool]} · {formatDuration(session.activeMinutes)}
            </Text>
          </View>
        </View>
      </View>
      {isExpanded && <SessionDetails session={session} />}
    </Pressable>
  );
}

function SessionDetails({ session }: { session: AgentSession }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow(30_000);
  const isCompactWidth = useIsCompactWidth();

  return (
    <View className="flex-row items-center gap-2.5 border-t border-border pb-1 pt-2.5">
      {!isCompactWidth && (
        <View className="w-9 items-center">
          <Sprite name="glyph/computer" scale={2} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="caption" className="font-semibold text-foreground">
          {t(`sessions.detail.${getSessionStatus(session)}`, { device: session.deviceName })}
        </Text>
        <Text variant="caption">
          {t('sessions.timeline', {
            started: formatTimeAgo(session.startedAt, nowMs),
            updated: formatTimeAgo(session.lastEventAt, nowMs),
          })}
        </Text>
      </View>
    </View>
  );
}
