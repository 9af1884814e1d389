import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** Whether a short window or large text leaves little room for pictures. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(fontScale, 1) < MIN_REGULAR_HEIGHT;
}
