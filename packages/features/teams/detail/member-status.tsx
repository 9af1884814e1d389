import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsDataCurrent } from '@/packages/api/connection-status';
import type { TeamMember } from '@/packages/api/types';
import { LiveDot } from '@/packages/components/live-dot';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { useNow } from '@/packages/lib/use-now';

/** "Coding now", or when the member was last active. */
export function MemberStatus({ member }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowMs = useNow(60_000);
  const isDataCurrent = useIsDataCurrent();

  if (member.isCodingNow && isDataCurrent) {
    return (
      <View className="max-w-full flex-row items-center gap-1">
        <LiveDot />
        <Text variant="caption" className="shrink text-success">
          {t('teams.member.codingNow')}
        </Text>
      </View>
    );
  }
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View className="-ml-0.5 h-[3px] w-[3px] rounded-full bg-muted" />
      <Text variant="caption" className="shrink">
        {member.lastActiveAt
          ? formatTimeAgo(member.lastActiveAt, nowMs)
          : t('teams.member.neverActive')}
      </Text>
    </View>
  );
}
