import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 270;

/** Whether large text leaves too little room in a row for anything beside it. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
