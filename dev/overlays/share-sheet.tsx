import { useEffect, useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import { CARD_SIZE } from '@/packages/components/share-card/card-theme';
import { Card } from '@/packages/components/ui/card';
import { Sheet } from '@/packages/components/ui/sheet';
import { Text } from '@/packages/components/ui/text';

import type { FakeSharingService, SharedContent } from '../fakes/fake-sharing-service';

/** Shows what the app shares, in place of the share sheet that a browser lacks. */
export function ShareSheet({ sharing }: { sharing: FakeSharingService }): ReactNode {
  const [shared, setShared] = useState<SharedContent>();

  useEffect(() => sharing.addShareListener(setShared), [sharing]);

  if (!shared) return null;
  return (
    <Sheet title={`Share ${shared.kind}`} onClose={() => setShared(undefined)}>
      {shared.kind === 'image' ? (
        <Image
          aria-label="Shared image"
          source={{ uri: shared.content }}
          resizeMode="contain"
          style={{ width: '100%', aspectRatio: CARD_SIZE.width / CARD_SIZE.height }}
        />
      ) : (
        <Card>
          <Text selectable>{shared.content}</Text>
        </Card>
      )}
    </Sheet>
  );
}
