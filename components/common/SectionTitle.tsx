import { type ReactElement } from 'react';

import { ThemedText } from './ThemedText';

/** The heading above a group of cards. */
export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <ThemedText role="heading" size="small" weight="semibold" color="textSecondary">
      {title}
    </ThemedText>
  );
}
