import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A number as people type it, in E.164 form. One with no calling code is taken as `country`'s. */
export function readPhone(typed: string, country?: string | null): string | null {
  const text = typed.normalize('NFKC');
  const defaultCountry = country && isSupportedCountry(country) ? country : undefined;
  // Dealers write 00 for + even where their own country dials out differently.
  const readings = [text.replace(/^[\s(]*00/, '+'), text].map((reading) =>
    parsePhoneNumberFromString(reading, { defaultCountry }),
  );
  return readings.find((number) => number?.isPossible())?.number ?? null;
}

export const formatPhone = (number: string): string =>
  parsePhoneNumberFromString(number)?.formatInternational() ?? number;
