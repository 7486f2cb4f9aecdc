import type { ReactElement } from 'react';

import { getErrorMessage } from '@/src/services/apiError';

import { Banner } from './Banner';

type Props = { error: unknown };

/** Shows why a save or a command failed. Renders nothing without an `error`. */
export function ErrorBanner({ error }: Props): ReactElement | null {
  if (!error) return null;
  return <Banner icon="alert-circle-outline" title={getErrorMessage(error)} tone="error" />;
}
