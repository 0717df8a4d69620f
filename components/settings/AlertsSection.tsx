import { type ReactElement } from 'react';

import { AppSwitch } from '@/components/common/AppSwitch';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { PERMISSION_DESCRIPTIONS, SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useDigestSetting } from '@/hooks/useDigestSetting';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

import { SettingsSection } from './SettingsSection';

export function AlertsSection(): ReactElement {
  const { permission, changePermission } = useNotificationPermission();
  const digest = useDigestSetting();
  const isDenied = permission === 'denied';

  return (
    <SettingsSection title={SETTINGS_STRINGS.alerts}>
      <ListRow
        icon={isDenied ? 'notifications-off-outline' : 'notifications-outline'}
        title={SETTINGS_STRINGS.permission}
        subtitle={permission && PERMISSION_DESCRIPTIONS[permission]}
        onPress={() => void changePermission()}
      />
      <Divider />
      <ListRow
        icon="newspaper-outline"
        title={SETTINGS_STRINGS.digest}
        subtitle={
          digest.isEnabled && isDenied
            ? SETTINGS_STRINGS.digestBlocked
            : SETTINGS_STRINGS.digestDescription
        }
        trailing={
          <AppSwitch
            label={SETTINGS_STRINGS.digest}
            value={digest.isEnabled}
            onValueChange={digest.setEnabled}
          />
        }
      />
    </SettingsSection>
  );
}
