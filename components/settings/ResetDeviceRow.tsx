import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Dialog } from '@/components/common/Dialog';
import { ListRow } from '@/components/common/ListRow';
import { RESET_STRINGS } from '@/constants/strings/settings';
import { useOutage } from '@/hooks/useOutage';
import { useResetDevice } from '@/hooks/useResetDevice';
import { showToast } from '@/services/toast';

export function ResetDeviceRow(): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const outage = useOutage();
  const { mutate: resetDevice, reset: clearFailure, isPending, isError } = useResetDevice();

  function openDialog(): void {
    clearFailure();
    setIsDialogVisible(true);
  }

  function cancelDialog(): void {
    // A request that was sent cannot be cancelled, so the dialog waits for its outcome.
    if (!isPending) setIsDialogVisible(false);
  }

  function confirmReset(): void {
    resetDevice(undefined, {
      onSuccess() {
        setIsDialogVisible(false);
        showToast({ message: RESET_STRINGS.done, tone: 'success' });
      },
      onError: () => AccessibilityInfo.announceForAccessibility(RESET_STRINGS.failed),
    });
  }

  return (
    <>
      <ListRow
        icon="refresh"
        title={RESET_STRINGS.title}
        subtitle={RESET_STRINGS.description}
        isDestructive
        onPress={openDialog}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="refresh"
        title={RESET_STRINGS.dialogTitle}
        message={RESET_STRINGS.dialogMessage}
        confirmLabel={isPending ? RESET_STRINGS.inProgress : RESET_STRINGS.confirm}
        isConfirmDisabled={outage !== null}
        isLoading={isPending}
        onConfirm={confirmReset}
        onCancel={cancelDialog}
      >
        {isError && (
          <Banner icon="alert-circle-outline" tone="negative" message={RESET_STRINGS.failed} />
        )}
        {!isError && outage && <Banner icon="cloud-offline-outline" message={outage.reset} />}
      </Dialog>
    </>
  );
}
