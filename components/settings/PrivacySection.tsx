import { type ReactElement } from 'react';

import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';

import { ResetDeviceRow } from './ResetDeviceRow';
import { SettingsSection } from './SettingsSection';

export function PrivacySection(): ReactElement {
  return (
    <SettingsSection title={SETTINGS_STRINGS.privacy}>
      <ListRow
        icon="finger-print"
        title={SETTINGS_STRINGS.anonymousTitle}
        subtitle={SETTINGS_STRINGS.anonymousDescription}
      />
      <Divider />
      <ResetDeviceRow />
    </SettingsSection>
  );
}
