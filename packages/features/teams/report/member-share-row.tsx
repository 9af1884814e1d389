import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TeamReportMember } from '@/packages/api/types';
import { PixelText } from '@/packages/components/ui/pixel-text';
import { ProgressBar } from '@/packages/components/ui/progress-bar';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

interface MemberShareRowProps {
  member: TeamReportMember;
  teamMinutes: number;
}

export function MemberShareRow({ member, teamMinutes }: MemberShareRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { minutes, commits } = member.totals;
  const fraction = teamMinutes > 0 ? minutes / teamMinutes : 0;

  return (
    <View accessible className="flex-row items-center gap-2 py-2">
      <View className="pb-2">
        <SlimeAvatar slime={member.slime} scale={1.5} />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {member.displayName}
          </Text>
          <PixelText>{Math.round(fraction * 100)}%</PixelText>
        </View>
        <ProgressBar fraction={fraction} />
        <Text variant="caption">
          {formatDuration(minutes)} · {t('teams.report.commitCount', { count: commits })}
        </Text>
      </View>
    </View>
  );
}
