import { render, screen } from '@testing-library/react-native';

import { PixelText } from './pixel-text';

it('sets the digits of a Japanese figure in bold, and its kanji in the regular face', () => {
  render(<PixelText>3時間</PixelText>);

  expect(screen.getByText('3時間')).toHaveStyle({ fontFamily: 'Galmuri11-Bold' });
  expect(screen.getByText('時間')).toHaveStyle({ fontFamily: 'Galmuri11' });
});
