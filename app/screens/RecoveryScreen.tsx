import { type ReactElement } from 'react';
import { type FallbackProps } from 'react-error-boundary';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { StateView } from '@/components/common/StateView';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { RECOVERY_STRINGS } from '@/constants/strings/recovery';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={COMMON_STRINGS.appName} />
      <StateView
        icon="construct-outline"
        title={RECOVERY_STRINGS.title}
        message={RECOVERY_STRINGS.message}
        action={{ label: RECOVERY_STRINGS.restart, onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
