// The web page that Professional Wireless's Intermodulation Analysis System (IAS) saves.
import type { Row } from '../containers/row';
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { findCellFigures } from '../text/figures';
import { passOverLine } from '../text/passOver';
import { channelsIn, kindNamedBy, saysBackup, zoneStartedBy } from '../text/words';
import { shortfallWarning } from '../tidyFindings';

/** Model, name, preset and frequency. A row holds several units side by side. */
const CELLS_PER_UNIT = 4;

export function readIasReport(rows: Row[]): Findings {
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  let [zone, group] = ['', ''];
  for (const { cells, line } of rows) {
    if (line === cells[0]) [zone, group] = [zoneStartedBy(line) ?? zone, line];
    for (let start = 0; start < cells.length; start += CELLS_PER_UNIT) {
      const unit = cells.slice(start, start + CELLS_PER_UNIT);
      const [model, name, , frequency = ''] = unit;
      const [figure, another] = findCellFigures(frequency);
      // A street number stands in this column among the contacts.
      if (figure?.form === 'full' && !another && !/[a-z]{2}/i.test(frequency.slice(figure.end))) {
        const gear = { model, kind: kindNamedBy(model) ?? kindNamedBy(group) };
        entries.push({
          name,
          frequencyKhz: figure.frequencyKhz,
          zone,
          backup: saysBackup(group) || saysBackup(name),
          gear,
        });
      } else passedOver.push(...passOverLine(unit.join('\t')));
    }
  }
  const text = rows.map(({ line }) => line).join('\n');
  const channelLists = [...text.matchAll(/\b(?:ATSC|NTSC|DTV)[^:\n]{0,20}:([\d, \t]*)/g)];
  return {
    format: 'IAS report',
    entries,
    passedOver,
    warnings: shortfallWarning(Number(/\b(\d{1,5}) Frequencies Listed/i.exec(text)?.[1]), entries.length),
    excludedChannels: channelLists.flatMap(([, list]) => channelsIn(list)),
    title: rows[0]?.cells.length === 1 && !zoneStartedBy(rows[0].line) ? rows[0].line : '',
  };
}
