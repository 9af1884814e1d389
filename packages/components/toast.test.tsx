import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/actions';
import { createTestContext, renderScreen } from '@/dev/testing/render-app';

it('moves below the offline banner when the connection drops', async () => {
  const context = createTestContext();
  renderScreen('TeamDetail', context, { teamId: 'team-0' });
  await pressButton('Nudge Sam');
  expect(screen.getByTestId('toast')).toHaveStyle({ top: 8 });

  await act(async () => context.services.connectivity.setOnline(false));

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 96 });
});
