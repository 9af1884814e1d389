import { screen } from '@testing-library/react-native';

/** The card that Share captures. It lies behind the screen, hidden from screen readers. */
export function getShareCard() {
  return screen.getByTestId('share-card', { includeHiddenElements: true });
}
