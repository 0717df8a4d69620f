import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { BaseText } from '@/components/common/BaseText';
import { Icon } from '@/components/common/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { PRODUCT_STRINGS } from '@/constants/strings/product';
import { applyRtlBase } from '@/lib/format/bidi';

const COLLAPSED_LINE_COUNT = 2;
// Over two lines on the widest phone, so the button always reveals something. A shorter title is
// never cut.
const COLLAPSIBLE_TITLE_LENGTH = 120;

export function ExpandableTitle({ title }: { title: string }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = title.length > COLLAPSIBLE_TITLE_LENGTH;
  const toggleLabel = isExpanded ? PRODUCT_STRINGS.collapseTitle : PRODUCT_STRINGS.expandTitle;

  return (
    <View>
      <BaseText
        role="heading"
        size="subtitle"
        weight="semibold"
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {applyRtlBase(title)}
      </BaseText>
      {isCollapsible && (
        <AppPressable
          aria-label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <BaseText size="small" weight="semibold" color="accent">
            {toggleLabel}
          </BaseText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.sm,
  },
});
