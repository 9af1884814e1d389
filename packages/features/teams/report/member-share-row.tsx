import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamReport, TeamReportMember } from '@/packages/api/types';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

interface MemberShareRowProps {
  member: TeamReportMember;
  report: TeamReport;
}

/** The bar is relative to the first member's minutes, since every share of a large team is small. */
export function MemberShareRow({ member, report }: MemberShareRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { minutes, commits } = member.totals;
  const percent = Math.round((minutes / Math.max(report.totals.minutes, 1)) * 100);
  const barPercent = (minutes / Math.max(report.members[0].totals.minutes, 1)) * 100;

  return (
    <View accessible className="flex-row items-center gap-2 py-2">
      <View className="pb-2">
        <SlimeAvatar slime={member.slime} scale={1.5} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={1} className="grow basis-2/5">
            {member.displayName}
          </Text>
          <PixelText>{formatDuration(minutes)}</PixelText>
        </View>
        <View className="h-2 rounded-full bg-success-fill" style={{ width: `${barPercent}%` }} />
        <Text variant="caption">{t('teams.report.share', { percent, count: commits })}</Text>
      </View>
    </View>
  );
}
