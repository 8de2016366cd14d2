import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {isRetryableError} from '../services';
import {QueryErrorState} from './QueryErrorState';

/** Cached data stays on screen after a failed refresh, unless the server has refused access to it. */
export function getDisplayableData<Data>({
  data,
  error,
}: Pick<UseQueryResult<Data>, 'data' | 'error'>) {
  return error && !isRetryableError(error) ? undefined : data;
}

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'refetch'>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's content, its skeleton while loading, or its error. */
export function QueryView<Data>({
  query,
  skeleton,
  children: renderContent,
}: QueryViewProps<Data>) {
  const data = getDisplayableData(query);
  if (data !== undefined) {
    return renderContent(data);
  }
  return query.error ? (
    <QueryErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    skeleton
  );
}
