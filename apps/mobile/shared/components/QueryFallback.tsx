import type { ReactElement } from 'react';

import { ErrorState } from './ErrorState';
import { ListItemSkeleton } from './ListItemSkeleton';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  skeleton?: ReactElement;
}

/** Renders a query that has no data: its error with Retry, or `skeleton` while it loads. */
export function QueryFallback({ query, skeleton = <ListItemSkeleton /> }: QueryFallbackProps) {
  if (!query.error) return skeleton;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
