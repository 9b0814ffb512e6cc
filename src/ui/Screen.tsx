import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { READING_WIDTH, SPACE, useColors } from './theme';

/** Padding and width of a screen's content, for screens that bring their own list. */
export const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: READING_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACE.lg,
  paddingBottom: SPACE.xl,
};

interface Props {
  title: string;
  /** Gives the screen a Back button, and says where that leads when the screen was opened by a link. Tabs have none. */
  back?: Href;
  /** Stands at the end of the header. */
  action?: ReactNode;
  /** Buttons in a bar at the bottom. */
  footer?: ReactNode;
  /** False when the children scroll by themselves, or fill the screen. */
  scroll?: boolean;
  /** Uses the whole width, not the reading column. */
  wide?: boolean;
  children: ReactNode;
}

export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export function Screen({ title, back, action, footer, scroll = true, wide, children }: Props): ReactElement {
  const { ground, rule } = useColors();
  const insets = useSafeAreaInsets();
  const width = wide && styles.wide;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // On a tab, the tab bar clears the home bar.
    paddingBottom: back ? insets.bottom : 0,
  };
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, { backgroundColor: ground }]}>
      <View style={[styles.fill, safeArea]}>
        <View style={back && [styles.ruledBelow, { borderColor: rule }]}>
          <Row wrap gap="md" style={[CONTENT_STYLE, styles.header, !back && styles.tabHeader, width]}>
            {back && (
              <Button
                repeats
                kind="plain"
                icon="back"
                label="Back"
                style={styles.back}
                onPress={() => goBack(back)}
              />
            )}
            <Text grow variant={back ? 'heading' : 'figure'} level={1} numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {action && (
              <Row wrap gap="lg" style={styles.action}>
                {action}
              </Row>
            )}
          </Row>
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[CONTENT_STYLE, styles.content, width]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.ruledAbove, { borderColor: rule }]}>
            <Row wrap style={[CONTENT_STYLE, styles.footer]}>
              {footer}
            </Row>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wide: { maxWidth: '100%' },
  // With large text, the action wraps under the title.
  header: { minHeight: 52, paddingBottom: 0, rowGap: 0, alignContent: 'center' },
  action: { flexShrink: 1, rowGap: 0 },
  title: { minWidth: 110 },
  tabHeader: { paddingTop: SPACE.md },
  back: { alignSelf: 'center', gap: 0, marginLeft: -SPACE.xs - 2 },
  content: { paddingTop: SPACE.lg, gap: SPACE.xl },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm },
  ruledBelow: { borderBottomWidth: 1 },
  ruledAbove: { borderTopWidth: 1 },
});
