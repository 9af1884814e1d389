import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/packages/platform/haptics';

import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (offset: -1 | 1) => void;
}

/** The name of a day, month or other period, between arrows to its neighbors. */
export function PeriodStepper({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodStepperProps): ReactNode {
  function stepPeriod(offset: -1 | 1): void {
    playSelectionHaptic();
    onStep(offset);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        variant="ghost"
        icon="chevron-back"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => stepPeriod(-1)}
      />
      <Text role="heading" aria-live="polite" variant="subheading" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        variant="ghost"
        icon="chevron-forward"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => stepPeriod(1)}
      />
    </View>
  );
}
