import { type ReactElement } from 'react';

import { BaseText } from './BaseText';

/** The heading above a group of cards. */
export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <BaseText role="heading" size="small" weight="semibold" color="textSecondary">
      {title}
    </BaseText>
  );
}
