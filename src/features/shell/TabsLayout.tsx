import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { Icon, type IconName } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { SPACE, useColors, useIsWide } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

// On the web, the other tabs would otherwise stay laid out under this one, and in the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Scout', icon: 'search' },
  { name: 'saved', title: 'Saved', icon: 'bookmark' },
  { name: 'gear', title: 'Gear', icon: 'gear' },
  { name: 'notes', title: 'Field Notes', icon: 'book' },
  { name: 'about', title: 'About', icon: 'info' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const isWide = useIsWide();
  const shape = isWide
    ? [styles.rail, { paddingTop: insets.top + SPACE.md, paddingLeft: insets.left }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={[shape, { backgroundColor: colors.panel, borderColor: colors.rule }]}>
      {TABS.map(({ name, title, icon }) => {
        const selected = state.routes[state.index].name === name;
        const color = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={[
              styles.tab,
              isWide ? styles.railTab : styles.barTab,
              selected && { borderColor: colors.accent },
            ]}
          >
            <Icon name={icon} color={color} size={22} />
            <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: useIsWide() ? 'left' : 'bottom' }}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 2, borderColor: 'transparent' },
  barTab: { flex: 1, paddingVertical: SPACE.sm - 2, borderTopWidth: 2, marginTop: -1 },
  railTab: { width: 96, paddingVertical: SPACE.md, borderLeftWidth: 3 },
  title: { fontSize: 13, textAlign: 'center' },
});
