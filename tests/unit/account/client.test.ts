import { createApi } from '@/lib/services/api/client';

const replying = (status: number, text: string) => async () =>
  ({ ok: status < 300, status, json: async () => JSON.parse(text) }) as Response;

afterEach(() => jest.useRealTimers());

test.each(['headers', 'body'])('a request whose %s never come gives up after 8 s', async (stage) => {
  jest.useFakeTimers();
  const api = createApi('', async (_, { signal }) => {
    const hang = () =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error())));
    return (stage === 'headers' ? hang() : { ok: true, status: 200, json: hang }) as Response;
  });
  const failed = jest.fn();
  api.time().catch(failed);
  await jest.advanceTimersByTimeAsync(7999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed).toHaveBeenCalledWith(expect.objectContaining({ code: 'unavailable' }));
});

test.each([
  ["a Wi-Fi portal's page", 200, '<html>', 'unavailable'],
  ['a reply outside the contract', 200, '{"now":"soon"}', 'unavailable'],
  ["a proxy's failure", 502, 'Bad gateway', 'unavailable'],
  ['a bare 401', 401, '', 'unauthorized'],
  ["the server's own refusal", 429, '{"error":"rate_limited","message":"Wait."}', 'rate_limited'],
])('%s is an error', async (_, status, text, code) => {
  await expect(createApi('', replying(status, text)).time()).rejects.toMatchObject({ code });
});

test('the address may end in a slash, and the token goes in the header', async () => {
  const fetch = jest.fn(replying(200, '{"version":3,"records":[],"cursor":7,"more":false,"restored":false}'));
  await createApi(' https://api.example.com/ ', fetch).call('pull', { since: 7 }, 'token');
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/profile?since=7',
    expect.objectContaining({ method: 'GET', headers: { Authorization: 'Bearer token' } }),
  );
});
