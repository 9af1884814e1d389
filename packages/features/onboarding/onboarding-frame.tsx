import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/packages/components/ui/icon-button';
import { Text } from '@/packages/components/ui/text';
import { Landscape } from '@/packages/sprites/landscape';

const STEP_COUNT = 3;

interface OnboardingFrameProps {
  stepNumber?: number;
  title: string;
  description: string;
  /** What stands in the landscape. */
  scene: ReactNode;
  /** The landscape's share of the window's height. */
  sceneFraction?: number;
  hasBackButton?: boolean;
  children: ReactNode;
}

export function OnboardingFrame({
  stepNumber,
  title,
  description,
  scene,
  sceneFraction = 0.26,
  hasBackButton = false,
  children,
}: OnboardingFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);

  // Each step ends with its field and button, which the keyboard would otherwise cover.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <StatusBar style="dark" />
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <Landscape season="spring" height={Math.round(height * sceneFraction) + insets.top}>
          {scene}
        </Landscape>
        <View className="grow gap-3 px-5 pt-6" style={{ paddingBottom: insets.bottom + 8 }}>
          <View className="mb-1 gap-1">
            {stepNumber !== undefined && (
              <Text variant="caption" className="font-semibold">
                {t('onboarding.step', { stepNumber, stepCount: STEP_COUNT })}
              </Text>
            )}
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text className="text-muted">{description}</Text>
          </View>
          {children}
        </View>
        {hasBackButton && (
          <View className="absolute left-4" style={{ top: insets.top + 12 }}>
            <IconButton
              variant="overlay"
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          </View>
        )}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
