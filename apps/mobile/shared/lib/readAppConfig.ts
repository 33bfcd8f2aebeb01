import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }),
  EXPO_PUBLIC_SENTRY_DSN: z.string().optional(),
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: z.string().optional(),
});

interface AppConfig {
  apiUrl: string;
  sentryDsn: string | undefined;
  /** The OAuth web client id, which becomes the audience of Google identity tokens. */
  googleClientId: string | undefined;
}

/** Reads the production build's settings. Throws an error that names each invalid variable. */
export function readAppConfig(): AppConfig {
  // Expo inlines a variable only where it is written out as process.env.EXPO_PUBLIC_NAME.
  const { data, error } = environmentSchema.safeParse({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
    EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  });
  if (error) throw new Error(`Invalid app configuration:\n${z.prettifyError(error)}`);
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    sentryDsn: data.EXPO_PUBLIC_SENTRY_DSN,
    googleClientId: data.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  };
}
