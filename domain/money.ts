import Big from 'big.js';

const codes = (list: string) => list.trim().split(/\s+/);

/** The currencies of the main trading centres, offered first. */
export const TRADE_CURRENCIES = codes('USD EUR GBP CHF HKD THB INR LKR AED CNY JPY SGD AUD CAD');

export const WHOLE_UNIT_CURRENCIES = codes(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
);
export const THREE_DECIMAL_CURRENCIES = codes('BHD IQD JOD KWD LYD OMR TND');
const OTHER_CURRENCIES = codes(`
  AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CDF COP CRC CUP CVE
  CZK DKK DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GTQ GYD HNL HTG HUF IDR ILS IRR JMD KES KGS
  KHR KPW KYD KZT LAK LBP LRD LSL MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN
  NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN QAR RON RSD RUB SAR SBD SCR SDG SEK SHP SLE SOS SRD SSP
  STN SVC SYP SZL TJS TMT TOP TRY TTD TWD TZS UAH UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`);

/** ISO 4217, the trade's own currencies first. */
export const CURRENCIES = [
  ...new Set([
    ...TRADE_CURRENCIES,
    ...[...WHOLE_UNIT_CURRENCIES, ...THREE_DECIMAL_CURRENCIES, ...OTHER_CURRENCIES].sort(),
  ]),
];

/** With three decimals this is fifteen digits, which a JSON number carries exactly. */
export const MAX_AMOUNT = 999_999_999_999;

export function currencyDecimals(currency: string): number {
  if (WHOLE_UNIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

export function pricePerCarat(total: number, carat: number, currency: string): number {
  return Big(total).div(carat).round(currencyDecimals(currency)).toNumber();
}

export function totalPrice(perCarat: number, carat: number, currency: string): number {
  return Big(perCarat).times(carat).round(currencyDecimals(currency)).toNumber();
}
