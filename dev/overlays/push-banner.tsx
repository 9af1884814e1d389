import { useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/packages/components/ui/text';
import { Sprite } from '@/packages/sprites/sprite';

import type { DevServices } from '../dev-services';

import { pollPushMessages, type PushMessage } from './poll-push-messages';

const DISPLAY_DURATION_MS = 6000;

/** Shows each push that the dev server records, in turn, as the system would. */
export function PushBanner({ services }: { services: DevServices }): ReactNode {
  const insets = useSafeAreaInsets();
  const [[message], setQueue] = useState<PushMessage[]>([]);

  useEffect(
    () => pollPushMessages(services, (next) => setQueue((queue) => [...queue, next])),
    [services],
  );

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => setQueue((queue) => queue.slice(1)), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  function openMessage(): void {
    services.push.openAlert(message.data);
    setQueue((queue) => queue.slice(1));
  }

  if (!message) return null;
  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${message.title}. ${message.body}`}
      onPress={openMessage}
      className="absolute inset-x-2 flex-row items-center gap-3 rounded-3xl bg-surface p-3"
      style={{ top: insets.top + 8, boxShadow: '0 8px 28px rgba(15, 23, 42, 0.3)' }}
    >
      <View className="h-11 w-11 items-center justify-center rounded-xl bg-success-tint">
        <Sprite name="glyph/bell" scale={2} />
      </View>
      <View className="flex-1">
        <Text variant="label">{message.title}</Text>
        <Text variant="caption">{message.body}</Text>
      </View>
    </Pressable>
  );
}
