import { foldText } from '../rules/text.ts';

/** The three-letter codes (UCI, then ISO where it differs) of the cycling nations, by two-letter code. */
// prettier-ignore
const LONG_CODES = {
  AE: 'UAE ARE', AR: 'ARG', AT: 'AUT', AU: 'AUS', BE: 'BEL', BG: 'BUL BGR', BR: 'BRA', BY: 'BLR', CA: 'CAN',
  CH: 'SUI CHE', CL: 'CHI CHL', CN: 'CHN', CO: 'COL', CR: 'CRC CRI', CU: 'CUB', CY: 'CYP', CZ: 'CZE',
  DE: 'GER DEU', DK: 'DEN DNK', DZ: 'ALG DZA', EC: 'ECU', EE: 'EST', ER: 'ERI', ES: 'ESP', ET: 'ETH',
  FI: 'FIN', FR: 'FRA', GB: 'GBR', GR: 'GRE GRC', HK: 'HKG', HR: 'CRO HRV', HU: 'HUN', IE: 'IRL', IL: 'ISR',
  IS: 'ISL', IT: 'ITA', JP: 'JPN', KR: 'KOR', KZ: 'KAZ', LT: 'LTU', LU: 'LUX', LV: 'LAT LVA', MA: 'MAR',
  MC: 'MON MCO', MN: 'MGL MNG', MU: 'MRI MUS', MX: 'MEX', NA: 'NAM', NL: 'NED NLD', NO: 'NOR', NZ: 'NZL',
  PA: 'PAN', PL: 'POL', PT: 'POR PRT', RO: 'ROU', RS: 'SRB', RU: 'RUS', RW: 'RWA', SE: 'SWE', SI: 'SLO SVN',
  SK: 'SVK', TH: 'THA', TR: 'TUR', TT: 'TTO', TW: 'TPE TWN', UA: 'UKR', US: 'USA', UY: 'URU URY', UZ: 'UZB',
  VE: 'VEN', ZA: 'RSA ZAF',
};

const REGION_NAMES = ['en', 'fr'].map((locale) => new Intl.DisplayNames(locale, { type: 'region' }));

const CODE_BY_SPELLING = new Map(
  Object.entries(LONG_CODES).flatMap(([code, longCodes]) => {
    const spellings = [...longCodes.split(' '), ...REGION_NAMES.flatMap((names) => names.of(code) ?? [])];
    return spellings.map((spelling): [string, string] => [foldText(spelling), code]);
  }),
);

/** Converts "nl", "NED", "Netherlands" or "Pays-Bas" to "NL". */
export function parseNationality(cell: string): string | null {
  return /^[a-z]{2}$/i.test(cell) ? cell.toUpperCase() : (CODE_BY_SPELLING.get(foldText(cell)) ?? null);
}
