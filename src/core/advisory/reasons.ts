import { countOf, formatDistance, formatLevel, type Units } from '../base/format';
import type { Cause, Estimate } from './advisory';

const LIMITED = 'limited power / licensed rules';

/** A level worded so that nobody takes it for a measurement. */
export function estimatedLevel(levelDbm: number, estimate: Estimate): string {
  return `${estimate === 'worstCase' ? 'est.' : 'about'} ${formatLevel(levelDbm)}`;
}

export function describeCause(cause: Cause, estimate: Estimate, units: Units): string {
  switch (cause.kind) {
    case 'reserved':
      return 'Reserved for radio astronomy and medical telemetry';
    case 'mobile':
      return 'Mobile networks: closed to wireless mics';
    case 'guardBand':
      return `Guard band: ${LIMITED}`;
    case 'duplexGap':
      return `Duplex gap: ${LIMITED}`;
    case 'hawaii':
      return 'Closed to wireless mics in Hawaii';
    case 'publicSafety':
      return `Used by public safety and business radio here (${cause.area})`;
    case 'publicSafetyFringe':
      return `Near the area where public safety radio uses it (${cause.area})`;
    case 'coChannel':
    case 'adjacent': {
      const figures = `${formatDistance(cause.distanceKm, units)}, ${estimatedLevel(cause.levelDbm, estimate)}`;
      const permit = cause.permit ? ', permit' : '';
      if (cause.kind === 'adjacent') {
        const station = `${cause.callsign} on ${cause.channel}${permit}`;
        return `Adjacent-channel station ${figures} (${station})`;
      }
      const others = cause.others > 0 ? `, with ${countOf(cause.others, 'other')}` : '';
      return `Co-channel station ${figures} (${cause.callsign}${permit}${others})`;
    }
    case 'contour':
      return `Probably inside ${cause.callsign}’s service area`;
    case 'border':
      return 'Quiet in our data, but stations across the border may be missing';
    case 'offshore':
      return 'No strong TV expected, but offshore radio in the Gulf shares this channel';
    case 'quiet':
      return 'Only weak or distant stations on this channel';
    case 'empty':
      return 'No station listed on this channel within range';
  }
}
