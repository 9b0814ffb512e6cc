// Small files in each instrument's layout.
import { scanPoints } from './scans';

export const POINTS = scanPoints({ highKhz: 482_000, occupied: [15] });
export const lines = (row, points = POINTS) =>
  points.map(([khz, level], i) => `${row(khz, level, i)}\n`).join('');
export const mhz = (khz) => (khz / 1000).toFixed(3);
export const comma = (value) => String(value).replace('.', ',');
export const group = (value, mark) => String(value).replace(/\B(?=(\d{3})+$)/g, mark);
export const PLAIN = lines((khz, level) => `${mhz(khz)},${level}`);
export const UNSIGNED = PLAIN.replace(/-/g, '');

export const WSM_RELATIVE =
  'Receiver;EM 500\nRFUnit;dB;MinimumRFValue;0\n\nFrequency Range [kHz];470000;470050;25\n' +
  'Frequency;RF level (%);RF level;Memory (%);Memory;Squelch (%);Squelch\n' +
  '470000;0;0;;;12.5;5\n470025;50;20;;;12.5;5\n470050;2.5;1;;;12.5;5\n' +
  '\nMarker;0\nIndex;Comment\n\nScales;3\nLevel (%);Level (units)\n25;10\n50;20\n100;40\n';
export const RTL_POWER =
  '2026-01-01, 10:00:00, 470200000, 470400000, 100000.00, 8, -20, nan, -22\n' +
  '2026-01-01, 10:00:00, 470000000, 470200000, 100000.00, 8, -inf, -1.#J, -25\n' +
  '2026-01-01, 10:00:10, 470200000, 470400000, 100000.00, 8, -21, -nan(ind), -19\n' +
  '2026-01-01, 10:00:10, 470000000, 4702';
const SOAPY_HOP = '# Started: 2026-01-01 10:00:00\n#\n# frequency [Hz] power spectral density [dB/Hz]\n';
export const SOAPY_POWER = `${SOAPY_HOP}470e6 -99\n470.1e6 -98\n470.2e6 -97\n\n${SOAPY_HOP}470.3e6 -80\n`;
export const RF_EXPLORER =
  'RF Explorer CSV data file: v005\nStart Frequency: 470MHZ\nStep Frequency: 500KHZ\n';
export const CUMULATIVE =
  `${RF_EXPLORER}Sweep\tDate\tTime\tMilliseconds\t470.000\t470.500\n` +
  '0\t1/2/2026\t10:00:00\t.282\t-100\t-90.5\n1\t1/2/2026\t10:00:01\t.470\t-99\t-101\n';
const tags = (name, values) => values.map((value) => `<${name}>${value}</${name}>`).join('\n');
export const sdb2 = (...sets) =>
  `<?xml version="1.0"?><scan_data_source><data_sets no_data_value="-140">
  <freq_set>${tags('f', [470000, 470025, 470050])}</freq_set>
  ${sets.map((set) => `<data_set freq_units="KHz" ampl_units="dBm">${tags('v', set)}</data_set>`).join('')}
  </data_sets></scan_data_source>`;

export function sdb3(...sweeps) {
  const FreqRanges = [{ StartFreq: 470000, EndFreq: 470050, StepFreq: 25 }];
  const header = JSON.stringify({
    AmplUnits: 'dBm',
    FreqUnits: 'KHz',
    BitWidth: 16,
    NoDataValue: -1400,
    'Scale Factor': 10,
    BinarySchema: [{ Bytes: 4 }, { Bytes: 8 }, { Curve: { FreqRanges } }, { Bytes: 2 }],
  });
  const body = sweeps.flatMap((levels) => [
    Buffer.from('@Swp00000000'),
    Buffer.from(Int16Array.from(levels).buffer).swap16(),
    Buffer.alloc(2),
  ]);
  return Buffer.concat([Buffer.from(`//@ShureScan\n${header}\n@Binary:`), ...body, Buffer.from('@End')]);
}
