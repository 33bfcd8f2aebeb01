import Constants from 'expo-constants';

const DEV_API_PORT = 8000;

/** Defaults to the machine that serves the bundle, so that a phone on the same network connects. */
export function getDevApiUrl(): string {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_API_PORT}`;
}
