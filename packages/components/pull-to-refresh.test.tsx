import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderScreen } from '@/dev/testing/render-app';

it("fetches the screen's data again on a pull", async () => {
  const { server } = renderScreen('Settings');
  await screen.findByText('Robin');
  server.state.user.displayName = 'Wren';

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Wren')).toBeVisible();
});
