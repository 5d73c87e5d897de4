import type { ReactNode } from 'react';

import { asFailure } from '@/api/failure';

import { ErrorState } from './EmptyState';
import { RowsSkeleton } from './Skeleton';

export interface Query<Data> {
  /** Never the data of earlier arguments, as RTK Query's `data` can be. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryViewProps<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** What was last seen stays in view through an outage, but not once the server refuses it. */
export function showableData<Data>({ currentData, error }: Query<Data>): Data | undefined {
  const status = error ? asFailure(error).status : null;
  return status === 403 || status === 404 ? undefined : currentData;
}

/** A query's data, or else its skeleton or its error with a retry. */
export function QueryView<Data>({
  query,
  skeleton = <RowsSkeleton />,
  children,
}: QueryViewProps<Data>) {
  const data = showableData(query);
  if (data !== undefined) return children(data);
  return query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
