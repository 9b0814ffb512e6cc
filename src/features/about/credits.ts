export const CREDITS = [
  'US transmitters: FCC TV Query (public domain), by way of the dxdial project’s extract.',
  'Canadian and Mexican stations, venues and part of the gear catalogue: model-compiled, and partly unconfirmed.',
  'Places: GeoNames (CC BY 4.0), the US Census Bureau, the zipcodes package and OurAirports.',
  'Outlines: the US Census Bureau and Natural Earth.',
  'Elevation: PRISM Group, Oregon State University (prism.oregonstate.edu), and NOAA ETOPO5.',
  'Propagation: ITU-R P.526, P.1812 and P.2109, and the curves of 47 CFR 73.699.',
  'Typeface: Barlow (SIL Open Font Licence).',
];
