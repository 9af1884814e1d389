import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useAgentSessions } from '@/packages/api/queries/sessions';
import { AgentAvatar } from '@/packages/components/agent-avatar';
import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';
import { TONE_STYLES } from '@/packages/components/ui/tone';
import { TOOL_NAMES } from '@/packages/lib/tool-names';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';

import { listLiveSessions, STATUS_STYLES } from './session-status';

/** The bar covers content on every tab, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.3;

/** Shows the most urgent live session, or nothing when there is none. */
export function AgentBar({ onPress }: { onPress: (sessionId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const isCompactWidth = useIsCompactWidth();
  const { data: sessions = [] } = useAgentSessions();
  const [firstSession, ...otherSessions] = listLiveSessions(sessions);

  if (!firstSession) return null;
  const { session, status } = firstSession;
  const { tone, pose } = STATUS_STYLES[status];
  const { backgroundClass, textClass, iconColor } = TONE_STYLES[tone];

  return (
    <Pressable
      role="button"
      onPress={() => onPress(session.id)}
      className={`mx-3 my-1.5 min-h-11 flex-row items-center gap-2.5 rounded-2xl px-3 py-1 active:opacity-70 ${backgroundClass}`}
    >
      {!isCompactWidth && <AgentAvatar tool={session.tool} pose={pose} scale={1.5} />}
      <View className="flex-1">
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`text-sm font-semibold leading-[18px] ${textClass}`}
        >
          {t(`sessions.headline.${status}`, { tool: TOOL_NAMES[session.tool] })}
        </Text>
        {session.project !== '' && (
          <Text
            variant="caption"
            numberOfLines={1}
            ellipsizeMode="middle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={textClass}
          >
            {session.project}
          </Text>
        )}
      </View>
      {otherSessions.length > 0 && (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className={`font-semibold ${textClass}`}
        >
          +{otherSessions.length}
        </Text>
      )}
      <Icon name="chevron-forward" size={16} color={iconColor} />
    </Pressable>
  );
}
