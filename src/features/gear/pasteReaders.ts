export { readNames } from '@/core/exchange/pasted/readNames';
export { readPresets, UnclearLayout } from '@/core/exchange/pasted/readPresets';
