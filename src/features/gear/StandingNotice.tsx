import type { ReactElement } from 'react';
import type { Block } from '@/core/gear/gearItem';
import { US_STANDING_TEXT, usStandingOf } from '@/core/gear/usStanding';
import { Notice } from '@/ui/Notice';
import { Toggle } from '@/ui/Toggle';
import { NoteLink } from '../shared/NoteLink';

interface Props {
  block: Block;
  usCompliant: boolean;
  onChange: (usCompliant: boolean) => void;
}

/** Why a block may not be used in the US, with the switch that lifts that where any version can comply. */
export function StandingNotice({ block, usCompliant, onChange }: Props): ReactElement | null {
  const standing = usStandingOf({ block, usCompliant: false });
  // A custom block has no ranges until they are typed.
  if (standing === 'ordinary' || block.rangesKhz.length === 0) return null;
  const { mark, line } = US_STANDING_TEXT[standing];
  if (standing === 'barred') return <Notice kind="warning" title={mark} message={line} />;
  return (
    <Notice kind={usCompliant ? 'info' : 'warning'} title={mark} message={line}>
      <Toggle label="This unit is a US-compliant version" value={usCompliant} onChange={onChange} />
      <NoteLink note="repack" label="The 600 MHz repack" />
    </Notice>
  );
}
