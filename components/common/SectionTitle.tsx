import { type ReactElement } from 'react';

import { AppText } from './AppText';

/** The heading above a group of cards. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" size="small" weight="semibold" color="textSecondary">
      {title}
    </AppText>
  );
}
