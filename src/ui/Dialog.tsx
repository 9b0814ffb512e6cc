import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, useIsWide } from './theme';
import { DialogToasts } from './ToastHost';

/** Kept free above the box, so that a toast of two lines does not move it. */
const TOAST_ROOM = 72;

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** Buttons that stay in view under the content. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. */
  scroll?: boolean;
  /** Keeps one height, for content that would otherwise grow under the thumb. */
  tall?: boolean;
  children: ReactNode;
}

/** A sheet on phones and a centred box on tablets, open while rendered. A stray tap outside does not close it. */
export function Dialog({
  title,
  onClose,
  closeLabel = 'Cancel',
  footer,
  scroll = true,
  tall = !scroll,
  children,
}: Props): ReactElement {
  const { scrim, ground, rule } = useColors();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { backgroundColor: scrim, paddingTop: insets.top }, isWide && styles.centred]}
      >
        <View style={styles.toasts}>
          <DialogToasts />
        </View>
        <View
          style={[
            styles.box,
            tall && styles.tall,
            isWide && styles.floating,
            { backgroundColor: ground, borderColor: rule, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Text grow variant="heading" level={2}>
              {title}
            </Text>
            <Button kind="plain" label={closeLabel} onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={0}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <Row wrap style={[styles.footer, { borderColor: rule }]}>
              {footer}
            </Row>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  floating: { marginBottom: SPACE.lg },
  toasts: {
    width: '100%',
    minHeight: TOAST_ROOM,
    paddingVertical: SPACE.xs,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  box: { width: '100%', maxWidth: 520, flexShrink: 1, borderWidth: 1, borderRadius: RADIUS },
  // A list keeps its height, so that no row moves under the thumb.
  tall: { flexBasis: 720 },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
