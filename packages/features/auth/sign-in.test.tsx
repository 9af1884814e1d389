import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '@/dev/in-memory-server/user-handlers';
import { fillField, findButton, pressButton } from '@/dev/testing/actions';
import { createTestContext, renderApp } from '@/dev/testing/render-app';

function renderSignedOut() {
  return renderApp(createTestContext({ scenario: 'empty', isSignedIn: false }));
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
  renderSignedOut().server.failRoute('POST /auth/request', 400, 'invalid_email');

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
  renderSignedOut().server.stallRoute('POST /auth/request');
  await requestCode();
  await screen.findByRole('button', { busy: true });

  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
});

it('requests one code when the keyboard submits during a request', async () => {
  const { server } = renderSignedOut();
  server.stallRoute('POST /auth/request');
  await requestCode();
  await screen.findByRole('button', { busy: true });

  await fireEventAsync(screen.getByLabelText('Email'), 'submitEditing');

  expect(server.getRequestBodies('POST /auth/request')).toHaveLength(1);
});

it('does not send an incomplete code', async () => {
  const { server } = renderSignedOut();
  await requestCode();
  await fillField('6-digit code', '123');

  await pressButton('Sign in');

  expect(await screen.findByText('Enter all 6 digits from the email.')).toBeVisible();
  expect(server.getRequestBodies('POST /auth/verify')).toEqual([]);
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

  expect(await screen.findByText(/^A new code is on its way/)).toBeVisible();
  expect(server.getRequestBodies('POST /auth/request')).toHaveLength(2);
});

it('allows another resend only after 30 seconds', async () => {
  renderSignedOut();
  await requestCode();
  await pressButton('Resend code');
  expect(await findButton(/^Resend in/)).toBeDisabled();

  jest.setSystemTime(Date.now() + 30_000);

  expect(await findButton('Resend code')).toBeEnabled();
});
