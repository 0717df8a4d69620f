import { type ReactElement, type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Card } from './Card';
import { Icon } from './Icon';

const REMOVE_THRESHOLD = 96;
const ACTION_WIDTH = 88;

interface SwipeableCardProps {
  /** For screen readers. */
  label: string;
  onPress: () => void;
  removeLabel: string;
  onRemove: () => Promise<void>;
  children: ReactNode;
  /** Outside the pressable area, because screen readers cannot reach a control inside a button. */
  footer?: ReactNode;
}

/** A list card that a swipe towards the right, or an accessibility action, removes. */
export function SwipeableCard({
  label,
  onPress,
  removeLabel,
  onRemove,
  children,
  footer,
}: SwipeableCardProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release that ends a swipe must not also count as a press.
  const isSwipingRef = useRef(false);

  async function removeCard(): Promise<void> {
    await onRemove();
    // The list reuses this component for another item. `reset` alone would leave the open row's tap
    // gesture enabled, which cancels every press on a phone.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
    isSwipingRef.current = false;
  }

  function handlePress(): void {
    if (!isSwipingRef.current) onPress();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      // The library's left is the physical left under RTL too: the card's trailing edge.
      renderLeftActions={() => (
        <View aria-hidden style={styles.actionPanel}>
          <View style={styles.action}>
            <Icon name="trash-outline" size={22} color="onFill" />
            <BaseText size="small" weight="semibold" color="onFill">
              {removeLabel}
            </BaseText>
          </View>
        </View>
      )}
      leftThreshold={REMOVE_THRESHOLD}
      overshootLeft={false}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => (isSwipingRef.current = false)}
      onSwipeableOpen={() => void removeCard()}
      containerStyle={styles.container}
    >
      <Card style={styles.card}>
        <AppPressable
          aria-label={label}
          onPress={handlePress}
          accessibilityActions={[{ name: 'remove', label: removeLabel }]}
          onAccessibilityAction={() => void removeCard()}
          style={styles.content}
        >
          {children}
        </AppPressable>
        {footer}
      </Card>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The library's default would clip the card's shadow.
  container: { overflow: 'visible', marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  actionPanel: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.negativeFill,
  },
  action: { minWidth: ACTION_WIDTH, alignItems: 'center', gap: SPACING.xxs },
  card: { padding: 0 },
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
}));
