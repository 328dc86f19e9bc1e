import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Directed, useDirection } from '../Layout/Directed';
import { Column, Row } from '../Layout/Layout';
import { isSecondTap } from '../Touchable/secondTap';
import { useHiddenInSwitcher } from './useHiddenInSwitcher';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Keeps the full height, for content that grows and shrinks as one types. */
  tall?: boolean;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, tall, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const direction = useDirection();
  const hidden = useHiddenInSwitcher();
  const offsetY = useSharedValue(120);
  useEffect(() => offsetY.set(withTiming(0, { duration: 260 })), [offsetY]);
  const slideIn = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a root of its own. */}
      <Directed fill direction={direction}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}
        >
          <Pressable
            accessible={false}
            importantForAccessibility="no"
            tabIndex={-1}
            onPress={event => isSecondTap(event) || onClose()}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.sheet, tall && styles.tall, hidden && styles.hidden, slideIn]}
          >
            <Row style={styles.header}>
              <Column fill>
                <AppText variant="prompt" role="heading">
                  {title}
                </AppText>
              </Column>
              <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: space.xl + insets.bottom }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.tile,
    borderTopRightRadius: radius.tile,
  },
  tall: { flex: 1 },
  hidden: { opacity: 0 },
  header: { paddingStart: space.xl, paddingEnd: space.sm, paddingVertical: space.md },
  content: { paddingHorizontal: space.xl, gap: space.md },
}));
