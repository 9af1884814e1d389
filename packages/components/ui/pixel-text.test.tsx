import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/packages/lib/i18n';

import { PixelText } from './pixel-text';

it.each([
  ['en', 'large', '3h 26m', 'Galmuri11-Bold'],
  ['ko', 'large', '3시간 26분', 'Galmuri11-Bold'],
  ['en', 'large', 'Hi, はると!', 'Galmuri11'],
  ['ja', 'large', '3時間26分', 'Galmuri11'],
  ['ja', 'large', '188', 'Galmuri11'],
  ['ja', 'small', '3時間26分', 'Galmuri11'],
  ['ja', 'small', '188', 'Galmuri11-Bold'],
])('in %s sets the %s text "%s" in %s', (language, size, text, expectedFontFamily) => {
  render(
    <I18nextProvider i18n={i18n.cloneInstance({ lng: language })}>
      <PixelText size={size}>{text}</PixelText>
    </I18nextProvider>,
  );

  expect(screen.getByText(text)).toHaveStyle({ fontFamily: expectedFontFamily });
});
