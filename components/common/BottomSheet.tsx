import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppPressable } from './AppPressable';
import { BaseText } from './BaseText';
import { Icon } from './Icon';
import { ModalOverlay } from './ModalOverlay';

const HIDDEN_OFFSET = 360;
const DISMISS_DISTANCE = 80;
const DRAG_ACTIVATION_DISTANCE = 8;

interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(HIDDEN_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : HIDDEN_OFFSET));
  }, [isVisible, offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <ModalOverlay isVisible={isVisible} onClose={onClose} justifyContent="flex-end">
      <Animated.View style={[styles.sheet, { marginTop: insets.top + SPACING.xl }, slideStyle]}>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <BaseText role="heading" size="subtitle" weight="bold" style={styles.title}>
                {title}
              </BaseText>
              <AppPressable
                aria-label={COMMON_STRINGS.close}
                onPress={onClose}
                style={styles.closeButton}
              >
                <Icon name="close" size={22} color="textSecondary" />
              </AppPressable>
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  closeButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
