import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { ServicesContext } from '@/hooks/useServices';
import type { AppServices } from '@/services/appServices';
import { startConnectivityMonitor } from '@/services/connectivity';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  useEffect(() => startConnectivityMonitor(services.api), [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
