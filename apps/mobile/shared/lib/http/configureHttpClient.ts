import { onlineManager } from '@tanstack/react-query';
import { create as createAxios, isAxiosError, isCancel, type AxiosError } from 'axios';

import { client } from '@/shared/lib/generated/client.gen';

import { convertAxiosError, type HttpRequestError } from './HttpRequestError';

const REQUEST_TIMEOUT_MS = 15_000;

let abortController = new AbortController();

interface HttpClientOptions {
  apiUrl: string;
  getToken: () => string | null;
  onTokenRejected: () => void;
}

/** Gives the generated client its address, bearer token, timeout and error conversion. */
export function configureHttpClient({
  apiUrl,
  getToken,
  onTokenRejected,
}: HttpClientOptions): void {
  const startTimes = new WeakMap<object, number>();

  function getAuthorization(): string | undefined {
    const token = getToken();
    return token ? `Bearer ${token}` : undefined;
  }

  function handleFailure(axiosError: AxiosError): HttpRequestError {
    const { config } = axiosError;
    const startTime = (config && startTimes.get(config)) ?? Date.now();
    const error = convertAxiosError(axiosError, Date.now() - startTime);
    if (error.kind !== 'timeout') onlineManager.setOnline(error.kind === 'response');
    // A late 401 for an earlier token must not end the session that replaced it.
    if (error.status === 401 && config?.headers.Authorization === getAuthorization()) {
      onTokenRejected();
    }
    return error;
  }

  const instance = createAxios({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  instance.interceptors.request.use((config) => {
    config.headers.Authorization ??= getAuthorization();
    startTimes.set(config, Date.now());
    return config;
  });
  instance.interceptors.response.use(
    (response) => {
      onlineManager.setOnline(true);
      return response;
    },
    (error: unknown) => {
      throw !isCancel(error) && isAxiosError(error) ? handleFailure(error) : error;
    },
  );
  client.setConfig({ axios: instance, baseURL: apiUrl, signal: abortController.signal });
}

/** Aborts the calls in flight that have no signal of their own, which is to say the writes. */
export function abortPendingWrites(): void {
  abortController.abort();
  abortController = new AbortController();
  client.setConfig({ signal: abortController.signal });
}
