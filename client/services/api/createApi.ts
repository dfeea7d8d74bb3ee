import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosAdapter, AxiosError, isAxiosError } from 'axios';

import { AppError } from '@/lib/errors/AppError';
import type { Services } from '@/services/types';

import { Api, type Problem } from './generated';
import { createClient } from './generated/client';
import type { ServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

interface Authentication {
  token: string;
  clock: ServerClock;
  onError(error: AppError): Promise<void>;
}

/** Every operation of the result rejects with an AppError. */
export function createApi(
  services: Pick<Services, 'config' | 'httpAdapter'>,
  authentication?: Authentication,
): Api {
  const sendRequest: AxiosAdapter = async (request) => {
    if (!onlineManager.isOnline()) throw new AppError('offline');
    const sentAt = Date.now();
    const response = await services.httpAdapter(request).catch((cause: unknown) => {
      throw hasTimedOut(cause, Date.now() - sentAt, request.timeout)
        ? new AppError('timeout')
        : cause;
    });
    const serverTime = Number(response.headers['x-server-time']);
    if (serverTime)
      authentication?.clock.recordSample({ sentAt, serverTime, receivedAt: Date.now() });
    return response;
  };

  const instance = axios.create({ adapter: sendRequest, timeout: REQUEST_TIMEOUT_MS });
  instance.interceptors.response.use(undefined, async (cause: unknown) => {
    const error = toAppError(cause);
    await authentication?.onError(error);
    throw error;
  });
  return new Api({
    client: createClient({
      axios: instance,
      baseURL: services.config.apiUrl.replace(/\/$/, ''),
      auth: authentication?.token,
      throwOnError: true,
    }),
  });
}

function hasTimedOut(cause: unknown, elapsedMs: number, timeoutMs = Infinity): boolean {
  if (!isAxiosError(cause)) return false;
  // On Android, React Native reports the expiry of `timeout` as a network error.
  if (cause.code === AxiosError.ERR_NETWORK) return elapsedMs >= timeoutMs;
  return cause.code === AxiosError.ECONNABORTED || cause.code === AxiosError.ETIMEDOUT;
}

function toAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (!isAxiosError<Partial<Problem> | null>(cause))
    return new AppError('internal_error', { cause });
  if (cause.response) {
    // A proxy's error page has no code.
    return new AppError(cause.response.data?.code ?? 'service_unavailable', {
      status: cause.response.status,
    });
  }
  return new AppError('offline');
}
