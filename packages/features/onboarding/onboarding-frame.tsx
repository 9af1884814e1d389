import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/packages/components/ui/button';
import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { useIsCompactHeight } from '@/packages/lib/use-is-compact-height';
import { Sprite } from '@/packages/sprites/sprite';

import { StepIndicator } from './step-indicator';
import { useKeyboardScroll } from './use-keyboard-scroll';

/** The content's rounded top covers this many points of the scene. */
export const SCENE_OVERLAP = 24;

interface OnboardingFrameProps {
  stepNumber?: number;
  title: string;
  description?: string;
  scene: ReactNode;
  hasBackButton?: boolean;
  /** Adds a button that skips the step. */
  onSkip?: () => void;
  children: ReactNode;
}

export function OnboardingFrame({
  stepNumber,
  title,
  description,
  scene,
  hasBackButton = false,
  onSkip,
  children,
}: OnboardingFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const scrollProps = useKeyboardScroll();

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <Sprite name="landscape/zenith-day" style={{ width: '100%', height: insets.top }} />
      <ScrollView
        {...scrollProps}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        {scene}
        {hasBackButton && (
          <View className="absolute left-3 top-2">
            <IconButton
              variant="overlay"
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          </View>
        )}
        {onSkip && (
          <Button
            variant="ghost"
            size="compact"
            className="absolute right-3 top-2 bg-background/90"
            label={t('onboarding.skip')}
            onPress={onSkip}
          />
        )}
        <View
          className="grow gap-3 rounded-t-[24px] bg-background px-5 pt-5"
          style={{ marginTop: -SCENE_OVERLAP, paddingBottom: insets.bottom + 8 }}
        >
          {stepNumber !== undefined && <StepIndicator stepNumber={stepNumber} />}
          <View className="gap-1">
            <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
              {title}
            </Text>
            {description !== undefined && <Text className="text-muted">{description}</Text>}
          </View>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
