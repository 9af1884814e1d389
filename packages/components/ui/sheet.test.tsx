import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '@/packages/lib/i18n';

import { Sheet } from './sheet';

it.each([
  ['closes after a long swipe down', 64, 1],
  ['stays open after a short swipe down', 63, 0],
  ['stays open after a swipe up', -100, 0],
])('%s', (_name, distance, expectedCallCount) => {
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <Sheet title="Rename" onClose={onClose} />
    </I18nextProvider>,
  );
  const title = screen.getByRole('heading', { name: 'Rename' });

  fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 500 } });
  fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 500 + distance } });

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
