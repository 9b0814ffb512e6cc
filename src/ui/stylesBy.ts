import { StyleSheet, type TextStyle } from 'react-native';
import { remembered } from '@/core/base/remembered';

/** One registered style for each value. The web makes a class of it once, where an inline style is work at every render. */
export function stylesBy<Value, Style extends TextStyle>(
  styleOf: (value: Value) => Style,
): (value: Value) => Style {
  const made = new Map<Value, Style>();
  return (value) => remembered(made, value, () => StyleSheet.create({ style: styleOf(value) }).style);
}
