import type { Station } from '../advisory/advisory';

const compact = (text: string): string => text.toUpperCase().replace(/[^A-Z\d]/g, '');
/** `KABC` of `KABC-TV`. */
const stemOf = (callsign: string): string => compact(callsign.split('-')[0]);

/** The stations with a call sign that starts as typed. Few know a station's suffix, so a wrong one is forgiven. */
export function findCallsign(stations: Station[], text: string): Station[] {
  const typed = compact(text);
  const having = (fits: (callsign: string) => boolean): Station[] =>
    stations
      .filter(({ callsign, sharedWith }) => [callsign, ...sharedWith].some(fits))
      .sort((a, b) => Number(a.status === 'cp') - Number(b.status === 'cp'));
  const exact = having((callsign) => [compact(callsign), stemOf(callsign)].includes(typed));
  const begun = having((callsign) => typed !== '' && compact(callsign).startsWith(typed));
  return begun.length > 0
    ? [...new Set([...exact, ...begun])]
    : having((callsign) => typed.startsWith(stemOf(callsign)));
}
