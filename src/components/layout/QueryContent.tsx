import type { ReactElement, ReactNode } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { ErrorState } from '../feedback/ErrorState';
import { RetryBanner } from '../feedback/RetryBanner';
import { Skeleton } from '../feedback/Skeleton';
import { PullToRefresh } from '../lists/PullToRefresh';
import { ScrollContent } from './ScrollContent';

interface QueryContentProps<Data> {
  query: { data?: Data; error?: unknown; refetch(): PromiseLike<unknown> };
  children(data: Data): ReactNode;
}

/** A query's data in a `ScrollContent`, with its loading, error and failed-refresh states. */
export function QueryContent<Data>({
  query: { data, error, refetch },
  children,
}: QueryContentProps<Data>): ReactElement {
  const getErrorMessage = useErrorMessage();

  if (data === undefined) {
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <Skeleton rowCount={3} />
    );
  }
  return (
    <ScrollContent refreshControl={<PullToRefresh onRefresh={refetch} />}>
      {error !== undefined && (
        <RetryBanner message={getErrorMessage(error)} onRetry={refetch} />
      )}
      {children(data)}
    </ScrollContent>
  );
}
