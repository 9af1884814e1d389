import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInbox } from '@/packages/api/queries/inbox';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useInbox().data?.unreadCount ?? 0;
  const label =
    unreadCount > 0 ? t('teams.inbox.unreadLabel', { value: unreadCount }) : t('teams.inbox.title');

  return (
    <View>
      <IconButton icon="mail-outline" label={label} onPress={() => navigation.navigate('Inbox')} />
      {unreadCount > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 min-w-[22px] items-center rounded-full border-2 border-background bg-warning-fill px-1 py-0.5"
        >
          <Text variant="footnote" maxFontSizeMultiplier={1.2} className="font-bold text-terminal">
            {unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}
