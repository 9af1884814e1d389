import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

interface KeyboardScrollProps {
  ref: RefObject<ScrollView | null>;
  onLayout: () => void;
}

/** Props for a `ScrollView` that ends with a form, which the keyboard would otherwise cover. */
export function useKeyboardScroll(): KeyboardScrollProps {
  const ref = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => ref.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);

  return {
    ref,
    // On Android, `KeyboardAvoidingView` shrinks the view only after `keyboardDidShow`.
    onLayout() {
      if (Keyboard.isVisible()) ref.current?.scrollToEnd();
    },
  };
}
