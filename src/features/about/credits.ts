export const CREDITS = [
  'US transmitters: FCC TV Query (public domain), by way of the dxdial project’s extract.',
  'Canadian transmitters: Innovation, Science and Economic Development Canada, by way of the dtv-census project.',
  'Mexican stations, some venues and part of the gear catalogue: model-compiled, and partly unconfirmed.',
  'Places: GeoNames (CC BY 4.0), the US Census Bureau, the US Department of Housing and Urban Development, the zipcodes package and OurAirports.',
  'Most venues: English Wikipedia’s contributors (CC BY-SA 4.0) and HIFLD’s Major Sport Venues.',
  'Outlines: the US Census Bureau and Natural Earth.',
  'Elevation: SRTM30 and GTOPO30, by NASA and the USGS (public domain).',
  'Propagation: ITU-R P.526, P.1812 and P.2109, and the curves of 47 CFR 73.699.',
  'Typeface: Barlow (SIL Open Font Licence).',
];
