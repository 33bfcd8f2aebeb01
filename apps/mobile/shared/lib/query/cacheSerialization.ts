import { partialMatchKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { queryKeys } from './queryKeys';

/** On Android, AsyncStorage cannot read a value above 2 MB and holds 6 MB in total. */
const MAX_CACHE_BYTES = 1_000_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const persistedClientSchema = z.object({
  timestamp: z.number(),
  buster: z.string(),
  clientState: z.object({
    queries: z.array(
      z.object({
        queryHash: z.string(),
        queryKey: z.array(z.unknown()),
        state: z.object({ status: z.literal('success'), dataUpdatedAt: z.number() }),
      }),
    ),
  }),
});

function isMemberData(query: PersistedQuery): boolean {
  return partialMatchKey(query.queryKey, queryKeys.allMemberData);
}

/** Member data first, so that browsing never evicts the shopping list; then newest first. */
function compareByPriority(first: PersistedQuery, second: PersistedQuery): number {
  return (
    Number(isMemberData(second)) - Number(isMemberData(first)) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** A query whose refetch failed is stored with its last data and without the error. */
function removeError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Serializes the highest-priority queries that fit in `MAX_CACHE_BYTES` of UTF-8. */
export function serializeCache(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: PersistedQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of client.clientState.queries.map(removeError).sort(compareByPriority)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount <= remainingBytes) {
      queries.push(query);
      remainingBytes -= byteCount;
    }
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Throws if `text` is corrupt, upon which the persister discards the stored cache. */
export function deserializeCache(text: string): PersistedClient {
  const client: unknown = JSON.parse(text);
  persistedClientSchema.parse(client);
  return client as PersistedClient;
}
