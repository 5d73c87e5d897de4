import { CURRENCIES } from '../money';
import { foldPhrase, phrasesOf } from './phrases';

const CURRENCY_WORDS = {
  USD: 'us$, $us, us dollars, 美元, 美金',
  EUR: '€, euro, euros, 欧元, ยูโร',
  GBP: '£, pound, pounds, sterling, 英镑',
  CHF: 'franc, francs',
  HKD: 'hk$, 港币, 港元',
  THB: '฿, baht, 泰铢, บาท',
  INR: '₹',
  AED: 'dirham, dirhams',
  CNY: 'rmb, yuan, cn¥, 人民币, 元, หยวน',
  JPY: 'yen, jp¥, 日元, 円, เยน',
  SGD: 's$, sg$',
  AUD: 'a$, au$',
  CAD: 'c$, ca$',
  BRL: 'r$',
};

/** Signs that several currencies share. The likeliest comes first. */
const SHARED_SIGNS = {
  'USD HKD SGD AUD CAD NZD': '$, dollar, dollars, ดอลลาร์',
  'CNY JPY': '¥',
  'INR LKR PKR NPR': 'rs, rs., rupee, rupees',
};

const CURRENCIES_BY_SIGN = new Map([
  ...CURRENCIES.map((code): [string, string[]] => [code.toLowerCase(), [code]]),
  ...[...phrasesOf(CURRENCY_WORDS), ...phrasesOf(SHARED_SIGNS)].map(
    ({ key, phrase }): [string, string[]] => [foldPhrase(phrase), key.split(' ')],
  ),
]);

// Beside a number, these ISO codes are far likelier to be the English word or a stock number.
const ORDINARY_WORDS = 'all bob cup gel mad mop pen rub sos top try'.split(' ');

const signs = [...CURRENCIES_BY_SIGN.keys()]
  .filter((sign) => !ORDINARY_WORDS.includes(sign))
  .sort((a, b) => b.length - a.length)
  .map((sign) => sign.replace(/[$.]/g, '\\$&').replace(/[a-z]$/, '$&(?![a-z])'));

// Sources of regular expressions, for folded text.
export const CURRENCY_SIGN = `(?:${signs.join('|')})`;
export const CARAT_UNIT =
  '(?:(?:[ck]arr?ats?|ctw|cttw|tcw|crts?|cts?)(?![a-z])|克拉|卡|กะรัต|กระรัต)';
export const PER_CARAT = `(?:(?:/|per|an?|par|le|du|each|每|ต่อ)[\\s-]*${CARAT_UNIT}|(?:ppc|p/ct?|pct)(?![a-z])|กะรัตละ|克拉单价)`;

/** The currencies that a sign, word or code may stand for, the likeliest first. */
export const currenciesOf = (foldedSign: string) => CURRENCIES_BY_SIGN.get(foldedSign) ?? [];
