import { AxiosError } from 'axios';

import { createApi } from './createApi';

const getMe = (httpAdapter) =>
  createApi({ config: { apiUrl: 'https://api.example.com' }, httpAdapter }).getMe();

test('a request times out after 15 seconds', async () => {
  const httpAdapter = jest
    .fn()
    .mockRejectedValue(new AxiosError('timeout', AxiosError.ECONNABORTED));

  await expect(getMe(httpAdapter)).rejects.toMatchObject({ code: 'timeout' });
  expect(httpAdapter.mock.calls[0][0].timeout).toBe(15_000);
});

test('a network error after 15 seconds is reported as a timeout', async () => {
  jest.useFakeTimers();
  const httpAdapter = async () => {
    jest.advanceTimersByTime(15_000);
    throw new AxiosError('network', AxiosError.ERR_NETWORK);
  };

  await expect(getMe(httpAdapter)).rejects.toMatchObject({ code: 'timeout' });
});

test('an unreachable server is reported as offline', async () => {
  const httpAdapter = jest
    .fn()
    .mockRejectedValue(new AxiosError('network', AxiosError.ERR_NETWORK));

  await expect(getMe(httpAdapter)).rejects.toMatchObject({ code: 'offline' });
});

test("a proxy's error page is reported as unavailable", async () => {
  const response = { status: 502, data: '<html>Bad gateway</html>', headers: {} };
  const httpAdapter = jest
    .fn()
    .mockRejectedValue(new AxiosError('failed', undefined, undefined, null, response));

  await expect(getMe(httpAdapter)).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a trailing slash of apiUrl is ignored', async () => {
  const httpAdapter = jest.fn().mockResolvedValue({ status: 200, data: '{}', headers: {} });

  await createApi({ config: { apiUrl: 'https://api.example.com/' }, httpAdapter }).getMe();

  expect(httpAdapter.mock.calls[0][0].url).toBe('https://api.example.com/me');
});
