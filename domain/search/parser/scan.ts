import { lexicon } from '@/domain/vocabulary/lexicon';
import { foldPhrase, lookUp, phraseKey, phrasesAt } from '@/domain/vocabulary/phrases';
import { CARAT_UNIT } from '@/domain/vocabulary/prices';

import { GLUE } from './glue';
import { readClarityRange, readColourRange, readLetters } from './grades';
import { readMeasure, readSize } from './measures';
import { Cursor, type ParseOptions, type Piece, type Reader } from './reader';
import { keepSellerNames } from './sellerNames';
import { readMistypedPhrase, readMistypedWord } from './typos';

// Folding leaves Thai digits alone, and would take the stroke off "≠".
const RESPELT = new Map([...'๐๑๒๓๔๕๖๗๘๙'].map((thai, digit) => [thai, `${digit}`])).set('≠', '!=');
const QUOTED = /["“”«][^"“”»]+["“”»]?/y;
const CODE = /[a-z\d]+(?:[-/_.][a-z\d]+)*/y;
const NUMBERED = /(?=[a-z\-/]*\d)/.source;
const CODE_LABEL = new RegExp(
  `(?:(?:stock|sku|ref|lot|item|report|cert|certificate)\\b\\.? ?(?:number|no\\b\\.?|#)?|#|no\\.|n°)[ :]*${NUMBERED}`,
  'y',
);
const MEASURED = new RegExp(`\\d(?:${CARAT_UNIT}|mm|x\\d)`);
const SIGNS = {
  not: /w\/o(?:ut)?\b|!=/y,
  filler: /[dl]['’]|w\//y,
  or: /[/|]/y,
  and: /[,&、]/y,
};
/** Passing over one of these would change the meaning of what follows it. */
const UNREAD_SIGN = /[<>≤≥$€£¥฿₹]=? ?[^\s$€£¥฿₹]+|\b[<>]/y;
const MINUS = /[-!](?=[^\s\d-])/y;

const readQuoted: Reader = (cursor) => cursor.take(QUOTED) && { kind: 'text' };

/** A stock or report number: letters and digits that are not trade words run together. */
const readCode: Reader = (cursor) => {
  const code = cursor.take(CODE)?.[0] ?? '';
  const isTerm = (part: string) => !/\d/.test(part) || lexicon().has(phraseKey(part));
  const isTradeTalk = isTerm(code) || code.split(/[-/_.]/).every(isTerm) || MEASURED.test(code);
  return isTradeTalk ? null : { kind: 'text' };
};

const readKnownPhrase: Reader = (cursor) => {
  const term = lookUp(lexicon(), cursor.text, cursor.at);
  const glue = lookUp(GLUE, cursor.text, cursor.at);
  cursor.at = Math.max(term?.end ?? 0, glue?.end ?? 0);
  if (term?.end === cursor.at) return { kind: 'term', meaning: term.entry };
  return glue && { kind: glue.entry };
};

const readSign: Reader = (cursor) => {
  const followsSpace = !cursor.text.charAt(cursor.at - 1).trim();
  const kind = followsSpace && cursor.take(MINUS) ? 'not' : cursor.takeOneOf(SIGNS);
  return kind ? { kind } : null;
};

const readUnknownWord: Reader = (cursor) => {
  if (cursor.take(UNREAD_SIGN)) return { kind: 'text' };
  const [word] = phrasesAt(cursor.text, cursor.at);
  if (!word) return null;
  cursor.at = word.end;
  cursor.take(/['’][a-z]+/y);
  return { kind: 'text' };
};

/** The first to find something wins. */
const READERS = [
  readQuoted,
  readSize,
  readMeasure,
  readColourRange,
  readClarityRange,
  readCode,
  readSign,
  readMistypedPhrase,
  readKnownPhrase,
  readLetters,
  readMistypedWord,
  readUnknownWord,
];

function pieceAt(folded: string, start: number, options: ParseOptions): Piece | null {
  for (const read of READERS) {
    const cursor = new Cursor(folded, start);
    const reading = read(cursor, options);
    if (reading) return { ...reading, start, end: cursor.at };
  }
  return null;
}

/** The number in "stock no 12" or "#12", which is then no weight. */
function labelledCodeAt(folded: string, start: number, options: ParseOptions): Piece | null {
  const cursor = new Cursor(folded, start);
  const next = cursor.take(CODE_LABEL) && pieceAt(folded, cursor.at, options);
  const isCode = next?.kind === 'text' || (next?.kind === 'measure' && next.unitless);
  return isCode ? { kind: 'text', start: next.start, end: next.end } : null;
}

/** Folded text, and for each place in it the place in what was typed. */
export function foldWithPlaces(typed: string) {
  let folded = '';
  const places: number[] = [];
  for (const { 0: character, index } of typed.matchAll(/[^]/gu)) {
    folded += RESPELT.get(character) ?? foldPhrase(character).replace(/[\s\0]/g, ' ');
    while (places.length < folded.length) places.push(index);
  }
  return { folded, placeOf: (at: number) => places[at] ?? typed.length };
}

/** Cuts what was typed into pieces. Only spaces and stray punctuation fall between them. */
export function scan(typed: string, options: ParseOptions): Piece[] {
  const { folded, placeOf } = foldWithPlaces(typed);
  const pieces: Piece[] = [];
  for (let at = 0; at < folded.length;) {
    const piece: Piece | null =
      folded[at] === ' '
        ? null
        : (labelledCodeAt(folded, at, options) ?? pieceAt(folded, at, options));
    if (piece) pieces.push(piece);
    at = piece?.end ?? at + 1;
  }
  return keepSellerNames(pieces, folded, options.sellerNames ?? []).map((piece) => ({
    ...piece,
    start: placeOf(piece.start),
    end: placeOf(piece.end),
  }));
}
