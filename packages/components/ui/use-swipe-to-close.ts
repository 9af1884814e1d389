import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers, ViewStyle } from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

/** In points. */
const MIN_CLOSE_DISTANCE = 64;

interface SwipeToClose {
  /** For the view that the user drags. */
  responderProps: GestureResponderHandlers;
  /** For the view that follows the drag. */
  style: AnimatedStyle<ViewStyle>;
}

/** Follows a downward drag, and calls `onClose` when a long enough one ends. */
export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const startY = useRef(0);
  const offset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(event.nativeEvent.pageY - startY.current, 0);
  }

  function resetOffset(): void {
    offset.set(withTiming(0));
  }

  return {
    style,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant(event) {
        startY.current = event.nativeEvent.pageY;
      },
      onResponderMove: (event) => offset.set(getDistance(event)),
      onResponderRelease(event) {
        resetOffset();
        if (getDistance(event) >= MIN_CLOSE_DISTANCE) onClose();
      },
      onResponderTerminationRequest: () => false,
      onResponderTerminate: resetOffset,
    },
  };
}
