// What was found at a nearby venue. None of it counts here until the user takes it, one finding at a time.
import { InputError } from '../base/errors';
import { formatDate } from '../base/format';
import type { ScanFile } from '../scans/scanFile';
import type { Findings } from './findings';
import { MAX_NOTE_LENGTH, withoutScan, withScans, type Mark, type Note, type Survey } from './survey';

export const NEARBY_KM = 1;

/** `from` is the name of the venue where it was found. */
export type Offer = { from: string } & (
  { kind: 'mark'; mark: Mark } | { kind: 'scan'; scan: ScanFile } | { kind: 'note'; note: Note }
);

const dated = ({ text, writtenAt }: Note): string => `${formatDate(writtenAt)}: ${text}`;
const quoted = (from: string, note: Note): string => `${from}, ${dated(note)}`;

function isSameMark(first: Mark, second: Mark): boolean {
  return (
    first.channel === second.channel && first.state === second.state && first.markedAt === second.markedAt
  );
}

function holds({ marks, scans, note }: Survey, offer: Offer): boolean {
  switch (offer.kind) {
    case 'mark':
      return marks.some((mark) => isSameMark(mark, offer.mark));
    case 'scan':
      return scans.some(({ id }) => id === offer.scan.id);
    case 'note':
      return note !== null && (dated(note) === dated(offer.note) || note.text.includes(dated(offer.note)));
  }
}

/** Every finding of the other venue, bar those that `own` already holds. */
export function offersTo(own: Survey, { name: from, survey }: { name: string; survey: Survey }): Offer[] {
  const all: Offer[] = [
    ...survey.marks.map((mark): Offer => ({ from, kind: 'mark', mark })),
    ...[...survey.scans].reverse().map((scan): Offer => ({ from, kind: 'scan', scan })),
  ];
  if (survey.note) all.push({ from, kind: 'note', note: survey.note });
  return all.filter((offer) => !holds(own, offer));
}

/** The venue's own mark on the channel of an offered one, which is never replaced. */
export function markInTheWay({ marks }: Survey, offer: Offer): Mark | undefined {
  return marks.find(({ channel }) => offer.kind === 'mark' && channel === offer.mark.channel);
}

/** Adds to `own`, and says where each addition came from. */
export function withOffer(own: Survey, offer: Offer, now: string): Survey {
  if (holds(own, offer) || markInTheWay(own, offer)) return own;
  switch (offer.kind) {
    case 'mark': {
      const mark = { ...offer.mark, takenFrom: offer.mark.takenFrom ?? offer.from };
      return { ...own, marks: [...own.marks, mark].sort((a, b) => a.channel - b.channel) };
    }
    case 'scan':
      // Walls that hid every station there vouch for nothing here.
      return withScans(own, [
        { ...offer.scan, name: `${offer.scan.name} from ${offer.from}`, confirmed: false },
      ]);
    case 'note': {
      const text = [own.note?.text, quoted(offer.from, offer.note)].filter(Boolean).join('\n\n');
      if (text.length > MAX_NOTE_LENGTH) {
        throw new InputError(
          `A note holds ${MAX_NOTE_LENGTH} characters, and this would make ${text.length}.`,
        );
      }
      return { ...own, note: { text, writtenAt: now } };
    }
  }
}

/** Undoes `withOffer(before, offer)`, and keeps whatever the user has done since. */
export function withoutOffer(own: Survey, offer: Offer, before: Survey): Survey {
  switch (offer.kind) {
    case 'mark':
      return { ...own, marks: own.marks.filter((mark) => !isSameMark(mark, offer.mark)) };
    case 'scan':
      return withoutScan(own, offer.scan.id);
    case 'note': {
      if (!own.note) return own;
      const parts = own.note.text.split(quoted(offer.from, offer.note)).map((part) => part.trim());
      const text = parts.filter(Boolean).join('\n\n');
      if (text === before.note?.text) return { ...own, note: before.note };
      return { ...own, note: text ? { ...own.note, text } : null };
    }
  }
}

/** The channels that were found busy and would turn clear, or the other way. */
export function overruledChannels(before: Findings, after: Findings): number[] {
  return [...before.channels].flatMap(([channel, { state }]) =>
    after.channels.get(channel)?.state === state ? [] : channel,
  );
}
