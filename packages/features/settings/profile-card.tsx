import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSeason } from '@/packages/api/queries/garden';
import { useUser } from '@/packages/api/queries/user';
import { Card } from '@/packages/components/ui/card';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useThemeSkyPhase } from '@/packages/lib/use-theme-sky-phase';
import { AnimatedSlime } from '@/packages/sprites/animated-slime';
import { Landscape } from '@/packages/sprites/landscape';

import { NameSheet } from './name-sheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { displayName, email, slime } = useUser();
  const season = useSeason();
  const skyPhase = useThemeSkyPhase();
  const isFocused = useIsFocused();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <Card className="overflow-hidden p-0">
      <Landscape season={season} skyPhase={skyPhase} height={132}>
        <AnimatedSlime slime={slime} isPaused={!isFocused} />
      </Landscape>
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {displayName}
          </Text>
          <Text variant="caption">{email}</Text>
        </View>
        <IconButton
          icon="create-outline"
          label={t('settings.profile.editName')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      {isEditing && <NameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
