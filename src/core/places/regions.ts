import type { Country } from '../regions/countries';

/** Each region as `code Name`, then any other spellings in lower case without spaces, after slashes. */
const REGION_LISTS: Record<Country, string> = {
  US: `AL Alabama/ala,AK Alaska,AZ Arizona/ariz,AR Arkansas/ark,CA California/calif/cal,CO Colorado/colo,
CT Connecticut/conn,DE Delaware,DC District of Columbia,FL Florida/fla,GA Georgia,HI Hawaii,ID Idaho,
IL Illinois/ill,IN Indiana/ind,IA Iowa,KS Kansas/kan,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,
MA Massachusetts/mass,MI Michigan/mich,MN Minnesota/minn,MS Mississippi/miss,MO Missouri,MT Montana/mont,
NE Nebraska/neb,NV Nevada/nev,NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York/newyorkstate,
NC North Carolina/ncarolina,ND North Dakota/ndakota,OH Ohio,OK Oklahoma/okla,OR Oregon/ore,
PA Pennsylvania/penn,RI Rhode Island,SC South Carolina/scarolina,SD South Dakota/sdakota,TN Tennessee/tenn,
TX Texas/tex,UT Utah,VT Vermont,VA Virginia,WA Washington/wash/washingtonstate,WV West Virginia/wva,
WI Wisconsin/wis/wisc,WY Wyoming/wyo,PR Puerto Rico,GU Guam,AS American Samoa,
VI Virgin Islands/usvi/usvirginislands,MP Northern Mariana Islands/cnmi`,
  CA: `AB Alberta,BC British Columbia,MB Manitoba,NB New Brunswick,NL Newfoundland and Labrador/newfoundland,
NS Nova Scotia,NT Northwest Territories,NU Nunavut,ON Ontario/ont,PE Prince Edward Island/pei,QC Quebec/pq,
SK Saskatchewan,YT Yukon`,
  UK: `ENG England/greaterlondon/kent/surrey/essex/sussex/middlesex/norfolk/suffolk/devon/cornwall/dorset/
somerset/hampshire/berkshire/cheshire/yorkshire/lancashire/hertfordshire/buckinghamshire/oxfordshire,
SCT Scotland,WLS Wales,NIR Northern Ireland`,
  MX: `AGU Aguascalientes/ags,BCN Baja California/bc,BCS Baja California Sur,CAM Campeche,CHP Chiapas/chis,
CHH Chihuahua/chih,CMX Mexico City/cdmx/df/ciudaddemexico,COA Coahuila/coah,COL Colima,DUR Durango/dgo,
GUA Guanajuato/gto,GRO Guerrero,HID Hidalgo/hgo,JAL Jalisco,MEX Mexico/edomex,MIC Michoacan/mich,
MOR Morelos,NAY Nayarit,NLE Nuevo Leon/nl,OAX Oaxaca,PUE Puebla,QUE Queretaro/qro,ROO Quintana Roo/qr,
SLP San Luis Potosi,SIN Sinaloa,SON Sonora,TAB Tabasco,TAM Tamaulipas/tamps,TLA Tlaxcala,VER Veracruz,
YUC Yucatan,ZAC Zacatecas`,
};

const COUNTRY_SPELLINGS: Record<Country, string> = {
  US: '/us/usa/unitedstates/unitedstatesofamerica/america/eeuu/',
  CA: '/ca/can/canada/',
  UK: '/uk/gb/unitedkingdom/greatbritain/britain/',
  MX: '/mx/mex/mexico/',
};

export interface Region {
  code: string;
  name: string;
  country: Country;
  /** Every way to write it, between slashes. */
  spellings: string;
}

/** States, territories, provinces and the UK's nations. No code is used twice. */
export const REGIONS: Region[] = (Object.keys(REGION_LISTS) as Country[]).flatMap((country) =>
  REGION_LISTS[country]
    .replace(/\n/g, '')
    .split(',')
    .map((text) => {
      const [code, name] = text.split('/')[0].replace(' ', '/').split('/');
      const spellings = `/${text.replace(' ', '/').replace(/ /g, '').toLowerCase()}/`;
      return { code, name, country, spellings };
    }),
);

export const REGION_BY_CODE = new Map(REGIONS.map((region) => [region.code, region]));

/** The regions that folded text names. "bc" is two of them. */
export function regionsNamed(text: string): Region[] {
  const spelling = `/${text}/`;
  return REGIONS.filter((region) => region.spellings.includes(spelling));
}

/** Every region of the country that folded text names. */
export function regionsOfCountryNamed(text: string): Region[] {
  const spelling = `/${text}/`;
  const named = Object.entries(COUNTRY_SPELLINGS).find(([, spellings]) => spellings.includes(spelling));
  return named ? REGIONS.filter((region) => region.country === named[0]) : [];
}

/** The regions that half-typed text may be on its way to naming, by themselves or by their country. */
export function regionsStarting(text: string): Region[] {
  const start = `/${text}`;
  return REGIONS.filter(
    (region) => region.spellings.includes(start) || COUNTRY_SPELLINGS[region.country].includes(start),
  );
}

/** "CA" is one, though it is all of Canada too. "USA" is not. */
export function isOneState(regions: readonly Region[] = []): boolean {
  return regions.filter(({ country }) => country === 'US').length === 1;
}
