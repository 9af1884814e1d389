import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useIsDataCurrent } from '@/packages/api/connection-status';
import type { Season, TeamSummary } from '@/packages/api/types';
import { LiveDot } from '@/packages/components/live-dot';
import { SceneLabel } from '@/packages/components/scene-label';
import { Text } from '@/packages/components/ui/text';
import { useFormatters } from '@/packages/lib/formatters';
import { Landscape } from '@/packages/sprites/landscape';
import { getSkyPhaseForId } from '@/packages/sprites/sky-phase-for-id';
import { SlimeAvatar } from '@/packages/sprites/slime-avatar';

export function TeamCard({ team, season }: { team: TeamSummary; season: Season }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const navigation = useNavigation();
  const isDataCurrent = useIsDataCurrent();

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('TeamDetail', { teamId: team.id })}
      className="overflow-hidden rounded-3xl bg-surface active:opacity-70"
    >
      <Landscape season={season} skyPhase={getSkyPhaseForId(team.id)} height={108} scale={2}>
        {team.slimes.map((slime, index) => (
          <View key={index} className="-mx-2">
            <SlimeAvatar slime={slime} scale={2} />
          </View>
        ))}
      </Landscape>
      <View className="gap-0.5 px-4 py-3">
        <Text variant="subheading">{team.name}</Text>
        <View className="flex-row flex-wrap items-center gap-x-3">
          <Text variant="caption">{t('teams.memberCount', { count: team.memberCount })}</Text>
          {isDataCurrent && team.codingNowCount > 0 && (
            <View className="flex-row items-center gap-1">
              <LiveDot />
              <Text variant="caption" className="text-success">
                {t('teams.codingNowCount', { value: team.codingNowCount })}
              </Text>
            </View>
          )}
        </View>
      </View>
      <SceneLabel
        text={t('teams.todayDuration', { duration: formatDuration(team.todayMinutes) })}
      />
    </Pressable>
  );
}
