/** Chosen not to clash with `npm run dev`, which uses 8000 and 8081. */
export const API_PORT = 8100;
export const APP_PORT = 8181;

/** Set E2E_APP_URL and E2E_API_URL to test servers that are already running. */
export const usesRunningServers = process.env.E2E_APP_URL !== undefined;
export const appUrl = process.env.E2E_APP_URL ?? `http://localhost:${APP_PORT}`;
export const apiUrl = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
