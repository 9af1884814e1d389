import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OutgoingMessage } from '@/packages/api/queries/team-messages';
import { useUser } from '@/packages/api/queries/user';
import { teamMessageKindValues, type Team, type TeamMember } from '@/packages/api/types';
import { Chip } from '@/packages/components/ui/chip';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useIsCompactWidth } from '@/packages/lib/use-is-compact-width';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';
import { Sprite } from '@/packages/sprites/sprite';

import { MessageButton } from '../messages/message-button';
import { PendingMessages } from '../messages/pending-messages';

import { MemberStatus } from './member-status';

interface MemberRowProps {
  team: Team;
  member: TeamMember;
  /** The recent messages addressed to `member`. */
  outgoingMessages: OutgoingMessage[];
  onPress: () => void;
}

export function MemberRow({ team, member, outgoingMessages, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isSelf = member.userId === useUser().id;
  const isCompactWidth = useIsCompactWidth();
  const streakBadge = member.streak > 0 && <StreakBadge streak={member.streak} />;

  return (
    <View className="py-1">
      <View className="flex-row items-center gap-1">
        <Pressable
          role="button"
          disabled={isSelf}
          onPress={onPress}
          // Reversed, so that a screen reader reads the name before the streak.
          className="flex-1 flex-row-reverse items-center gap-2 active:opacity-60"
        >
          <MemberSummary member={member} isOwner={member.userId === team.ownerId}>
            {isCompactWidth && streakBadge}
          </MemberSummary>
          {!isCompactWidth && (
            <View className="items-center pb-1">
              <SlimeAvatar slime={member.slime} scale={1.5} />
              {streakBadge}
            </View>
          )}
        </Pressable>
        {isSelf ? (
          <Chip label={t('teams.member.you')} />
        ) : (
          teamMessageKindValues.map((kind) => (
            <MessageButton
              key={kind}
              kind={kind}
              teamId={team.id}
              recipient={member}
              outgoingMessages={outgoingMessages}
            />
          ))
        )}
      </View>
      <PendingMessages messages={outgoingMessages} />
    </View>
  );
}

function StreakBadge({ streak }: { streak: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="img"
      aria-label={t('teams.member.streakLabel', { value: streak })}
      className="flex-row items-center gap-0.5 rounded-full bg-warning-tint px-1.5"
    >
      <Sprite name="glyph/flame" scale={1} />
      <PixelText size="small" className="text-warning">
        {streak}
      </PixelText>
    </View>
  );
}

interface MemberSummaryProps {
  member: TeamMember;
  isOwner: boolean;
  /** Follows the member's time. */
  children: ReactNode;
}

function MemberSummary({ member, isOwner, children }: MemberSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return (
    <View className="flex-1 gap-0.5 py-1.5">
      <View className="flex-row items-center gap-1.5 pr-1">
        <Text variant="label" numberOfLines={2} className="shrink">
          {member.displayName}
        </Text>
        {isOwner && (
          <View role="img" aria-label={t('teams.member.owner')}>
            <Sprite name="glyph/star" scale={1.5} />
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <PixelText size="small">{formatDuration(member.todayMinutes)}</PixelText>
        {children}
        <MemberStatus member={member} />
      </View>
    </View>
  );
}
