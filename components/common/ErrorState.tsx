import { type ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';
import { useOutage } from '@/hooks/useOutage';

import { StateView } from './StateView';

/** For content that failed to load and has no saved copy. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactElement {
  const outage = useOutage();
  return (
    <StateView
      icon={outage ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={outage?.title ?? COMMON_STRINGS.errorTitle}
      message={outage?.message ?? COMMON_STRINGS.errorMessage}
      action={{ label: COMMON_STRINGS.retry, onPress: onRetry }}
    />
  );
}
