import type { ComponentProps, ReactElement } from 'react';

import { ApiError } from '@/src/services/apiError';

import { NotFoundView } from './NotFoundView';
import { QueryFallback } from './QueryFallback';

type Props = ComponentProps<typeof QueryFallback> & { missingTitle: string };

/** `QueryFallback` for a record that is fetched by its id. A retry cannot change a 404. */
export function RecordFallback({ query, missingTitle }: Props): ReactElement {
  const isMissing = query.error instanceof ApiError && query.error.status === 404;
  return isMissing ? <NotFoundView title={missingTitle} /> : <QueryFallback query={query} />;
}
