import { createApiClient, unwrapResponse } from './client';

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

function requestUser(fetch) {
  const api = createApiClient({ apiUrl: 'https://mossbit.example', fetch }, () => 'token');
  return unwrapResponse(api.GET('/me'));
}

it('times out when no headers arrive within 15 seconds', async () => {
  const errorPromise = requestUser((_request, { signal }) => rejectOnAbort(signal)).catch(
    (error) => error,
  );

  await jest.advanceTimersByTimeAsync(15_000);

  expect(await errorPromise).toMatchObject({ code: 'request_timeout' });
});

it('times out when the body stalls after the headers', async () => {
  const errorPromise = requestUser(async (_request, { signal }) => ({
    status: 200,
    text: () => rejectOnAbort(signal),
  })).catch((error) => error);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(await errorPromise).toMatchObject({ code: 'request_timeout' });
});

it("reports a proxy's error page as an unreachable server", async () => {
  const request = requestUser(async () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(request).rejects.toMatchObject({ code: 'server_unreachable' });
});
