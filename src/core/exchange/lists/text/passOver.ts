import type { PassedOver } from '../frequencyFile';
import { findFigures, type Figure, type Form } from './figures';

const MAX_QUOTED_LENGTH = 160;
const REASONS: Record<Form, string> = {
  full: 'Not where this kind of file keeps its frequencies',
  bare: 'A whole number with no unit',
  edge: 'The edge of a range',
  remote: 'Far from the bands that wireless gear uses',
  unclear: 'It can be read in more than one way',
};

/** `reason` says why a figure that is written in full was left. For the others, their form is the reason. */
export function passOver(
  { frequencyKhz, form, start }: Figure,
  line: string,
  reason = REASONS.full,
): PassedOver {
  const from = line.length > MAX_QUOTED_LENGTH ? Math.max(0, start - MAX_QUOTED_LENGTH / 2) : 0;
  const quoted = line.slice(from, from + MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return { frequencyKhz, line: quoted, reason: form === 'full' ? reason : REASONS[form] };
}

export function passOverLine(line: string, reason?: string): PassedOver[] {
  return findFigures(line).map((figure) => passOver(figure, line, reason));
}
