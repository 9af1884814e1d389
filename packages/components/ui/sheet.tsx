import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Motion } from './motion';
import { Text } from './text';
import { useSwipeToClose } from './use-swipe-to-close';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet, open for as long as it is mounted. Its header can be swiped down. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const swipe = useSwipeToClose(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        className="absolute inset-0 bg-black/50"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 16 }}
      >
        <Motion animation="slideUp" style={{ flexShrink: 1 }}>
          <Animated.View style={[{ flexShrink: 1 }, swipe.style]}>
            <View className="w-full max-w-[430px] shrink self-center rounded-t-[28px] bg-background">
              <View className="absolute top-2 h-1 w-9 self-center rounded-full bg-border" />
              <View
                {...swipe.responderProps}
                className="flex-row items-center gap-2 pb-2 pl-5 pr-3 pt-5"
              >
                <Text
                  role="heading"
                  variant="heading"
                  maxFontSizeMultiplier={1.4}
                  className="flex-1"
                >
                  {title}
                </Text>
                <IconButton
                  variant="ghost"
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
                <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
                  {children}
                </View>
              </ScrollView>
            </View>
          </Animated.View>
        </Motion>
      </KeyboardAvoidingView>
    </Modal>
  );
}
