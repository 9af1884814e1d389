import { act, screen } from '@testing-library/react-native';

import { HttpError } from '@/dev/in-memory-server/handler-types';
import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';
import { fillField, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp } from '@/dev/testing/render-app';

function renderSignedOut(options = {}) {
  return renderApp(createTestContext({ scenario: 'empty', isSignedIn: false, ...options }));
}

async function requestCode() {
  await fillField('Email', 'robin@mossbit.test');
  await pressButton('Email me a code');
}

it('takes a returning user straight to the garden', async () => {
  renderSignedOut();

  await requestCode();
  await fillField('6-digit code', SIGN_IN_CODE);

  expect(await screen.findByLabelText('Garden')).toBeSelected();
});

it("signs in with the phone's language and time zone", async () => {
  const { server, services } = renderSignedOut();
  services.localization.getTimeZone = () => 'Asia/Seoul';

  await requestCode();
  await fillField('6-digit code', SIGN_IN_CODE);
  await screen.findByLabelText('Garden');

  expect(server.getRequestBodies('POST /auth/verify')).toEqual([
    { email: 'robin@mossbit.test', code: '123456', locale: 'en', timeZone: 'Asia/Seoul' },
  ]);
});

it('asks for the email when the field is empty', async () => {
  renderSignedOut();

  await pressButton('Email me a code');

  expect(await screen.findByText('Enter your email address.')).toBeVisible();
});

it('shows why the server refused the email', async () => {
  renderSignedOut({
    handlers: { 'POST /auth/request': () => Promise.reject(new HttpError(400, 'invalid_email')) },
  });

  await requestCode();

  expect(await screen.findByText('That doesn’t look like an email address.')).toBeVisible();
});

it('keeps the typed email when the server is unreachable', async () => {
  const { services } = renderSignedOut();
  await act(async () => services.connectivity.setOnline(false));

  await requestCode();

  expect(await screen.findByText(/Can’t reach Mossbit/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('robin@mossbit.test');
});

it('offers a retry when the server is too slow', async () => {
  renderSignedOut({ handlers: { 'POST /auth/request': () => new Promise(() => {}) } });
  await requestCode();
  await screen.findByRole('button', { busy: true });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('shows an inline error for a wrong code', async () => {
  renderSignedOut();

  await requestCode();
  await fillField('6-digit code', '000000');

  expect(await screen.findByText(/That code is wrong or has expired/)).toBeVisible();
});

it('sends a new code on request', async () => {
  const { server } = renderSignedOut();
  await requestCode();

  await pressButton('Resend code');

  expect(await screen.findByText('A new code is on its way.')).toBeVisible();
  expect(server.getRequestBodies('POST /auth/request')).toHaveLength(2);
});
