import englishNames from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';

import { matchesSearch } from '@/lib/text/matchesSearch';

type NamesByCode = Record<string, string | undefined>;

const ALIASES: NamesByCode = {
  GB: 'UK Great Britain England Scotland Wales Northern Ireland',
  US: 'USA United States of America',
};

export function getCountryName(code: string): string {
  return (englishNames as NamesByCode)[code] ?? code;
}

/** ISO codes, sorted by English name, of the countries whose English, local or common name matches. */
export function searchCountries(searchText: string): string[] {
  const collator = new Intl.Collator('en');
  return Object.keys(englishNames)
    .filter((code) =>
      [englishNames, nativeNames, ALIASES].some((names: NamesByCode) =>
        matchesSearch(names[code] ?? '', searchText),
      ),
    )
    .sort((a, b) => collator.compare(getCountryName(a), getCountryName(b)));
}

/** A device's region can be an area such as 419 (Latin America), which is not a country. */
export function findCountry(regionCode: string | null): string | undefined {
  return regionCode && regionCode in englishNames ? regionCode : undefined;
}
