import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useLayoutEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from './i18n';
import { setApiUrl } from './services/apiClient';
import { type AppServices, AppServicesContext } from './services/appServices';
import { queryClient } from './services/queryClient';

type Props = PropsWithChildren<{ services: AppServices }>;

export function AppProviders({ services, children }: Props): ReactElement {
  // A layout effect runs before the effects in which children make their first calls.
  useLayoutEffect(() => setApiUrl(services.apiUrl), [services.apiUrl]);
  return (
    <AppServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </AppServicesContext>
  );
}
