// Wireless Workbench 6: XML with a `freq_set` of <f>, and one or more `data_set` of <v> paired by position.
import { Parser } from 'htmlparser2';
import { parseFrequency, parseLevel } from './numbers';
import { PointList } from './pointList';
import { notAScan } from './problems';
import { highestOf, type RawScan } from './rawScan';
import { textPieces } from './textPieces';
import { DBM, levelUnitIn } from './units';

const MAX_DEPTH = 32;
const POINTS_PER_STEP = 20_000;

interface DataSet {
  attributes: Partial<Record<string, string>>;
  frequencies: number[];
  levels: number[];
  /** False when the file ends inside it. */
  complete: boolean;
}

function* parseDataSets(input: Uint8Array | string): Generator<number, DataSet[]> {
  const sets: DataSet[] = [];
  let frequencies: number[] = [];
  let open: DataSet | undefined;
  let noData = NaN;
  let text = '';
  let line = 1;
  let depth = 0;
  const parser = new Parser(
    {
      onopentag(name, attributes) {
        if (++depth > MAX_DEPTH) throw notAScan(`its XML is nested too deeply at line ${line}`);
        text = '';
        if (name === 'freq_set') frequencies = [];
        else if (name === 'data_sets') noData = parseFloat(attributes.no_data_value);
        else if (name === 'data_set')
          sets.push((open = { attributes, frequencies, levels: [], complete: false }));
      },
      ontext(part) {
        text += part;
        for (let at = part.indexOf('\n'); at >= 0; at = part.indexOf('\n', at + 1)) line++;
      },
      onclosetag(name, implied) {
        depth--;
        if (name === 'f' && !implied) frequencies.push(parseFrequency(text, '.', line));
        else if (name === 'v' && open) {
          const missing = implied || Number(text) === noData;
          const scale = Number(open.attributes.scale_factor) || 1;
          open.levels.push(
            missing ? NaN : parseLevel(scale === 1 ? text : `${parseFloat(text) / scale}`, line),
          );
        } else if (name === 'data_set' && open) {
          open.complete = !implied;
          open = undefined;
        }
      },
    },
    { xmlMode: true },
  );
  for (const piece of textPieces(input)) {
    parser.write(piece.text);
    yield piece.progress;
  }
  parser.end();
  return sets.filter((set) => set.levels.length > 0);
}

/** Levels that don't match the list in number can't be paired with it, but their own range may place them. */
function frequencyOf({ attributes, frequencies, levels, complete }: DataSet): (index: number) => number {
  const fits = (count: number): boolean => (complete ? levels.length === count : levels.length <= count);
  if (fits(frequencies.length)) return (index) => frequencies[index];
  const [start, stop, step] = ['start_freq', 'stop_freq', 'step_freq'].map((name) =>
    Number(attributes[name]),
  );
  if (start >= 0 && step > 0 && fits(Math.round((stop - start) / step) + 1))
    return (index) => start + index * step;
  throw notAScan(`a data set has ${levels.length} levels for ${frequencies.length} frequencies`);
}

export function* readSdb2(input: Uint8Array | string): Generator<number, RawScan> {
  const sets = yield* parseDataSets(input);
  if (sets.length === 0) throw notAScan('it is XML, but holds no Workbench scan data');
  const points = new PointList();
  let added = 0;
  for (const set of sets) {
    const frequencyAt = frequencyOf(set);
    for (let index = 0; index < set.levels.length; index++) {
      points.add(frequencyAt(index), set.levels[index]);
      if (++added % POINTS_PER_STEP === 0) yield 1;
    }
  }
  const { freq_units: frequencyLabel = 'kHz', ampl_units: levelLabel = '' } = sets[0].attributes;
  const levelUnit = levelUnitIn(levelLabel) ?? DBM;
  return {
    format: 'Workbench .sdb2',
    note: highestOf(sets.length, 'trace'),
    points,
    frequencyLabel,
    levelUnit,
  };
}
