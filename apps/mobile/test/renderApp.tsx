import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { UserResponse } from '@/shared/lib/generated';
import { client } from '@/shared/lib/generated/client.gen';
import type { CredentialRequest, PlatformServices } from '@/shared/lib/platform/platformServices';
import { AppProviders } from '@/shell/AppProviders';

import { FakeApi, type NetworkState } from './FakeApi';
import { createFakeServices } from './fakeServices';
import { pressButton } from './interactions';
import { resetAllStores } from './zustandMock';

/** Covers the query persister's throttle of one second. */
const CACHE_WRITE_DELAY_MS = 2_000;

interface RenderAppOptions {
  api?: FakeApi;
  url?: string;
  /** The account that is already signed in. Omit it for a guest. */
  user?: UserResponse;
  services?: Partial<PlatformServices>;
  /** The contents of AsyncStorage at launch. */
  storage?: Record<string, string>;
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Returns every AsyncStorage entry after `delayMs`, by default when writes have finished. */
export async function readStorage(delayMs = CACHE_WRITE_DELAY_MS) {
  await advanceTime(delayMs);
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][];
}

/** Keeps the current time, which `clearAllTimers` would set back. */
function discardTimers() {
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
}

/** Puts memory in the state of a new process, on a device that has stored `entries`. */
async function resetProcess(entries: [string, string][]) {
  resetAllStores();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
}

/** Connects the NetInfo mock to `api.network`. Returns a function that emits the current state. */
function mockNetInfo(api: FakeApi) {
  const listeners = new Set<(state: NetInfoState) => void>();
  const emitState = () => {
    const state = { isConnected: api.network !== 'offline' } as NetInfoState;
    listeners.forEach((listener) => listener(state));
  };
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    listeners.add(listener);
    emitState();
    return () => listeners.delete(listener);
  });
  return emitState;
}

async function launchApp(services: PlatformServices, initialUrl: string) {
  const view = await renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(0);
  return view;
}

/** Renders the real routes and providers on a new install, with fake timers. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { api = new FakeApi(), url = '/', user } = options;
  const requestCredential = jest.fn<ReturnType<CredentialRequest>, []>();
  const services = { ...createFakeServices(requestCredential), ...options.services };
  const emitNetInfoState = mockNetInfo(api);
  client.setConfig({ adapter: api.handleRequest });

  const storedSession = user && { session: JSON.stringify({ state: { user } }) };
  await resetProcess(Object.entries({ ...storedSession, ...options.storage }));
  if (user) await services.tokenStorage.saveToken(api.createSession(user));
  let view = await launchApp(services, url);

  return {
    /** The identity provider's dialog, behind the "Platform sign-in" button. */
    requestCredential,

    getPathname: () => view.getPathname(),

    async setNetwork(network: NetworkState) {
      const hasConnectionChanged = (network === 'offline') !== (api.network === 'offline');
      api.network = network;
      if (hasConnectionChanged) await act(emitNetInfoState);
    },

    /** Completes the Sign-in screen, which must be open or opening. */
    async signIn(account: UserResponse) {
      if (!api.users.has(account.id)) api.users.set(account.id, account);
      requestCredential.mockResolvedValueOnce({ provider: 'apple', identityToken: account.id });
      await pressButton('Platform sign-in');
      await advanceTime(0);
    },

    /** Ends the process and launches again. Only AsyncStorage and the token storage survive. */
    async restart(initialUrl = url, { delayMs = CACHE_WRITE_DELAY_MS } = {}) {
      const entries = await readStorage(delayMs);
      await view.unmount();
      discardTimers();
      await resetProcess(entries);
      view = await launchApp(services, initialUrl);
    },
  };
}
