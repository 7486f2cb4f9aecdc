import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import type { AppServices } from './services/appServices';

const routes = require.context('../app');

type Props = { services: AppServices };

export function AppRoot({ services }: Props): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
