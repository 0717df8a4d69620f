import { type ReactElement } from 'react';

import { COMMON_STRINGS } from '@/constants/strings/common';

import { StateView } from './StateView';

interface ErrorStateProps {
  isOffline: boolean;
  onRetry: () => void;
}

/** For content that failed to load and has no saved copy. */
export function ErrorState({ isOffline, onRetry }: ErrorStateProps): ReactElement {
  return (
    <StateView
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={isOffline ? COMMON_STRINGS.offlineTitle : COMMON_STRINGS.errorTitle}
      message={isOffline ? COMMON_STRINGS.offlineMessage : COMMON_STRINGS.errorMessage}
      action={{ label: COMMON_STRINGS.retry, onPress: onRetry }}
    />
  );
}
