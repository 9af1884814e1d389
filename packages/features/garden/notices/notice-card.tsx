import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AwaySummary } from './away-summary';
import { SproutCelebration } from './sprout-celebration';
import { UnlockAnnouncement } from './unlock-announcement';
import type { Notice } from './use-notices';

const CARD_STYLE = { boxShadow: '0 4px 16px rgba(15, 23, 42, 0.2)' };

interface NoticeCardProps {
  notice: Notice;
  onClose: () => void;
}

/** Floats over the bottom of the scene, clear of the panel's controls. */
export function NoticeCard({ notice, onClose }: NoticeCardProps): ReactNode {
  return (
    <View
      className="absolute inset-x-2.5 bottom-9 max-h-[60%] rounded-3xl bg-background"
      style={CARD_STYLE}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1.5 px-4 py-3">
        {notice.type === 'sprout' && (
          <SproutCelebration
            level={notice.level}
            plantCount={notice.plantCount}
            onClose={onClose}
          />
        )}
        {notice.type === 'away' && <AwaySummary summary={notice.summary} onClose={onClose} />}
        {notice.type === 'unlock' && <UnlockAnnouncement items={notice.items} onClose={onClose} />}
      </ScrollView>
    </View>
  );
}
