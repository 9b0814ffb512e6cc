import fc from 'fast-check';

/** Fields for a record. Among the slots are three sets that overlap in pairs but have no slot in common. */
export const anyPresence = {
  zone: fc.constantFrom(undefined, undefined, undefined, undefined, undefined, 'Main', 'Main', 'Tent'),
  slots: fc.constantFrom<(string[] | undefined)[]>(
    undefined,
    undefined,
    [],
    ['1'],
    ['1', '2'],
    ['2', '3'],
    ['3', '1'],
  ),
};

export const anyApart = fc.subarray<[string, string]>([
  ['Tent', 'Main'],
  ['', 'Tent'],
  ['Main', 'Main'],
]);
