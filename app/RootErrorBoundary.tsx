import { type PropsWithChildren, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/hooks/useServices';

import { RecoveryScreen } from './screens/RecoveryScreen';

export function RootErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter, queryClient } = useServices();

  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={(error) =>
        crashReporter.recordError(error instanceof Error ? error : new Error(String(error)))
      }
      // A cached response may be what failed to render.
      onReset={() => queryClient.clear()}
    >
      {children}
    </ErrorBoundary>
  );
}
