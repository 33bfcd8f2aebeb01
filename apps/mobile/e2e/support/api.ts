import { randomUUID } from 'node:crypto';

import { createSession, searchProducts } from '@/shared/lib/generated';
import { createClient } from '@/shared/lib/generated/client';

import { apiUrl } from './settings';

/** Pass a client to any generated operation: `getProduct({ client: guestClient, path })`. */
export const guestClient = createClient({ baseURL: apiUrl, throwOnError: true, proxy: false });

export type Account = Awaited<ReturnType<typeof createAccount>>;

async function createAccount(identityToken: string) {
  const { data: session } = await createSession({
    client: guestClient,
    body: { provider: 'apple', identityToken },
  });
  const client = createClient({
    ...guestClient.getConfig(),
    headers: { Authorization: `Bearer ${session.token}` },
  });
  return { ...session, client };
}

/** Creates a member that no other test shares. */
export function createMember() {
  return createAccount(`dev-member-${randomUUID()}`);
}

export function getCurator() {
  return createAccount('dev-curator');
}

/** Returns the best match for `keywords` in the catalog. */
export async function findProduct(keywords: string) {
  const { data } = await searchProducts({ client: guestClient, query: { q: keywords } });
  const [product] = data.items;
  if (!product) throw new Error(`No product matches keywords "${keywords}"`);
  return product;
}
