import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { SPACE, useColors } from '@/ui/theme';

/** Stands over every screen while the app runs from memory. */
export function NotKeptBanner(): ReactElement {
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: useColors().text }]}>
      <Icon name="alert" color="ground" />
      <Text grow variant="small" color="ground">
        Private window: nothing will be kept. Back up in About before you close or reload it.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs } });
