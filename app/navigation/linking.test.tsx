import { act, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

import { renderApp } from '@/dev/testing/render-app';

it.each([
  ['https://api.mossbit.example/join#M5GW6TYF', 'M5GW6TYF'],
  ['http://api.mossbit.example/join#M5GW6TYF', 'M5GW6TYF'],
  ['https://api.mossbit.example/join?lang=ko#M5GW6TYF', 'M5GW6TYF'],
  ['https://api.mossbit.example/join#M5GW6TYF?utm_source=chat', 'M5GW6TYF'],
  ['https://api.mossbit.example/join#', ''],
  ['https://api.mossbit.example/join', ''],
])('opens %s in the join form with the code "%s"', async (url, expectedCode) => {
  jest.mocked(getLinkingURL).mockReturnValueOnce(url);

  renderApp();

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(expectedCode);
});

it('opens an invite link that arrives while the app runs', async () => {
  renderApp();
  await screen.findByLabelText(/^Teams/);
  const [, handleUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;

  act(() => handleUrl({ url: 'https://api.mossbit.example/join#M5GW6TYF' }));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('M5GW6TYF');
});
