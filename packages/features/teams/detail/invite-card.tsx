import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Team } from '@/packages/api/types';
import { useShowToast } from '@/packages/components/toast';
import { Button } from '@/packages/components/ui/button';
import { Card } from '@/packages/components/ui/card';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useServices } from '@/packages/platform/services';

import { useShareInvite } from './use-share-invite';

export function InviteCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const shareInvite = useShareInvite(team);

  async function copyCode(): Promise<void> {
    if (await clipboard.copyText(team.inviteCode)) showToast(t('teams.invite.copied'));
    else showToast(t('teams.invite.copyFailed'), 'error');
  }

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="caption">{t('teams.invite.code')}</Text>
          <Text selectable variant="heading" maxFontSizeMultiplier={1.3} className="tracking-[3px]">
            {team.inviteCode}
          </Text>
        </View>
        <IconButton icon="copy-outline" label={t('teams.invite.copy')} onPress={copyCode} />
      </View>
      <Button icon="share-outline" label={t('teams.invite.share')} onPress={shareInvite} />
    </Card>
  );
}
