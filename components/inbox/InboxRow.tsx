import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BaseText } from '@/components/common/BaseText';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { SwipeableCard } from '@/components/common/SwipeableCard';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { INBOX_STRINGS } from '@/constants/strings/inbox';
import { useInboxActions } from '@/hooks/useInboxActions';
import { createThemedStyles } from '@/hooks/useTheme';
import { applyRtlBase } from '@/lib/format/bidi';
import { formatClockTime } from '@/lib/format/dates';
import { localizeDigits } from '@/lib/format/digits';
import type { InboxEntry } from '@/services/inboxRepository';

export const INBOX_ICON_SIZE = 44;

const TYPE_APPEARANCES: Record<InboxEntry['type'], { icon: IconName; tone: Tone }> = {
  drop: { icon: 'trending-down', tone: 'positive' },
  rise: { icon: 'trending-up', tone: 'negative' },
  lowest: { icon: 'flame', tone: 'warning' },
  deal: { icon: 'pricetags', tone: 'accent' },
  coupon: { icon: 'ticket', tone: 'neutral' },
};

export const InboxRow = memo(function InboxRow({ entry }: { entry: InboxEntry }): ReactElement {
  const styles = useStyles();
  const { openItem, removeWithUndo } = useInboxActions();
  const { isRead } = entry;
  const title = localizeDigits(entry.title);
  const body = localizeDigits(entry.body);
  const time = formatClockTime(entry.receivedAt);

  return (
    <SwipeableCard
      label={[...(isRead ? [] : [INBOX_STRINGS.unread]), title, body, time].join('، ')}
      onPress={() => openItem(entry)}
      removeLabel={INBOX_STRINGS.delete}
      onRemove={() => removeWithUndo(entry)}
    >
      <IconTile {...TYPE_APPEARANCES[entry.type]} size={INBOX_ICON_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <BaseText weight={isRead ? 'regular' : 'bold'} numberOfLines={2} style={styles.texts}>
            {applyRtlBase(title)}
          </BaseText>
          <BaseText size="caption" color="textSecondary" style={styles.time}>
            {time}
          </BaseText>
        </View>
        <View style={styles.line}>
          <BaseText size="small" color="textSecondary" numberOfLines={4} style={styles.texts}>
            {applyRtlBase(body)}
          </BaseText>
          {/* Keeps its room when read, so that the text does not wrap anew. */}
          <View style={[styles.dot, !isRead && styles.unreadDot]} />
        </View>
      </View>
    </SwipeableCard>
  );
});

const useStyles = createThemedStyles((colors) => ({
  texts: { flex: 1 },
  line: { flexDirection: 'row', gap: SPACING.sm },
  time: { marginTop: SPACING.xxs },
  dot: { width: 9, height: 9, marginTop: 7, borderRadius: RADIUS.pill },
  unreadDot: { backgroundColor: colors.accentFill },
}));
