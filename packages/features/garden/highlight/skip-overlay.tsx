import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/packages/components/ui/icon';
import { Text } from '@/packages/components/ui/text';

import { describeAction } from '../descriptions';

import type { HighlightStep } from './highlight-steps';

interface SkipOverlayProps {
  step: HighlightStep;
  onSkip: () => void;
}

/** Covers the scene, names the current action, and ends the highlight on a tap anywhere. */
export function SkipOverlay({ step, onSkip }: SkipOverlayProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('garden.highlight.skip')}
      onPress={onSkip}
      className="absolute inset-0 items-center justify-end px-5 pb-10"
    >
      <View className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-background/95 px-4 py-2">
        <Text variant="label" className="mr-2 shrink">
          {describeAction(t, step)}
        </Text>
        <Text variant="label" className="text-primary">
          {t('garden.highlight.skip')}
        </Text>
        <Icon name="play-forward" size={14} color="primary" />
      </View>
    </Pressable>
  );
}
