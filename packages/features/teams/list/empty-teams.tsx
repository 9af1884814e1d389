import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

import { InvitationScene } from './invitation-scene';

const BENEFITS = [
  { name: 'streak', glyph: 'glyph/flame' },
  { name: 'kudos', glyph: 'glyph/heart' },
  { name: 'report', glyph: 'glyph/trophy' },
  { name: 'privacy', glyph: 'glyph/lock' },
] as const;

export function EmptyTeams(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="gap-4">
      <InvitationScene />
      <Text role="heading" variant="heading" className="text-center">
        {t('teams.empty.title')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="max-w-full grow px-3"
          label={t('teams.create.title')}
          onPress={() => navigation.navigate('CreateTeam')}
        />
        <Button
          variant="secondary"
          className="max-w-full grow px-3"
          label={t('teams.join.title')}
          onPress={() => navigation.navigate('JoinTeam')}
        />
      </View>
      <Card className="gap-4">
        {BENEFITS.map(({ name, glyph }) => (
          <View key={name} className="flex-row items-center gap-3">
            <View className="w-7 items-center">
              <Sprite name={glyph} scale={2} />
            </View>
            <Text className="flex-1">{t(`teams.empty.benefits.${name}`)}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
