import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { RuleStatus } from '@/core/regions/regionRules';
import { useColors } from '@/ui/theme';

export const STATUSES: RuleStatus[] = ['permitted', 'licensed', 'restricted'];

export const STATUS_NAMES: Record<RuleStatus, string> = {
  permitted: 'Permitted',
  licensed: 'Licence needed',
  restricted: 'Restricted',
};

/** Solid, hollow and grey. Green, amber and red are kept for ratings, and these are not ratings. */
export function useStatusPaints(): Record<RuleStatus, ViewStyle> {
  const { accent, accentWash, rule } = useColors();
  return {
    permitted: { backgroundColor: accent },
    licensed: { backgroundColor: accentWash, borderColor: accent, borderWidth: 1.5 },
    restricted: { backgroundColor: rule },
  };
}

export function Swatch({ status }: { status: RuleStatus }): ReactElement {
  return <View style={[styles.swatch, useStatusPaints()[status]]} />;
}

const styles = StyleSheet.create({ swatch: { width: 20, height: 10 } });
