import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { RADIUS, SPACE, useColors, useIsWide } from './theme';
import { ToastHost } from './ToastHost';

/** With less than this above a sheet, a toast has to lie over it. */
const TOAST_ROOM = 80;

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
  const [height, setHeight] = useState(0);
  const hasRoomAbove = useWindowDimensions().height - insets.top - height >= TOAST_ROOM && !isWide;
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
        style={[
          styles.scrim,
          { backgroundColor: scrim, paddingTop: insets.top + SPACE.xl },
          isWide && styles.centred,
        ]}
      >
        <View
          style={[
            styles.box,
            tall && styles.tall,
            { backgroundColor: ground, borderColor: rule, paddingBottom: insets.bottom },
          ]}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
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

      <ToastHost above={hasRoomAbove ? height : 0} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centred: { justifyContent: 'center' },
  box: { width: '100%', maxWidth: 520, flexShrink: 1, borderWidth: 1, borderRadius: RADIUS },
  // A list keeps its height, so that no row moves under the thumb.
  tall: { flexBasis: 720 },
  header: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  content: { padding: SPACE.lg, paddingTop: SPACE.sm, gap: SPACE.md },
});
