import { useEffect, useState, type ReactNode } from 'react';
import { Image } from 'react-native';

import { CARD_SIZE } from '@/packages/components/share-card/card-theme';
import { Card } from '@/packages/components/ui/card';
import { Sheet } from '@/packages/components/ui/sheet';
import { Text } from '@/packages/components/ui/text';

import type { FakeSharingService, SharedContent } from '../fakes/fake-sharing-service';

/**
 * In a browser, view-shot uses html2canvas. That measures the text baseline with an image, which
 * Tailwind's reset makes a block, and it blurs background images but not `<img>` elements.
 */
const CAPTURE_CSS = `
  body > div > img { display: inline; }
  [data-testid='share-card'] div:has(+ img) { display: none; }
  [data-testid='share-card'] img { opacity: 1; }
`;

/** Shows what the app shares, in place of the share sheet that a browser lacks. */
export function ShareSheet({ sharing }: { sharing: FakeSharingService }): ReactNode {
  const [shared, setShared] = useState<SharedContent>();

  useEffect(() => sharing.addShareListener(setShared), [sharing]);

  if (!shared) return <style>{CAPTURE_CSS}</style>;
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
