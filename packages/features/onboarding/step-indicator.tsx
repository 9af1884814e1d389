import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/packages/components/ui/text';

const STEP_COUNT = 2;

export function StepIndicator({ stepNumber }: { stepNumber: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View
          key={index}
          className={`h-1.5 w-6 rounded-full ${index < stepNumber ? 'bg-success-fill' : 'bg-border'}`}
        />
      ))}
      <Text variant="caption" className="ml-1.5 shrink font-semibold">
        {t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
      </Text>
    </View>
  );
}
