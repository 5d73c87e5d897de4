import type { DecimalMark } from '@/domain/numbers';
import type { Meaning } from '@/domain/vocabulary/lexicon';
import { foldPhrase, splitPhrases, WORD_CHARACTER } from '@/domain/vocabulary/phrases';

import type { Filters } from '../filters';
import type { Glue } from './glue';

export interface ParseOptions {
  /** Settles "1,250", and nothing else. */
  decimalMark?: DecimalMark;
  /** Their species and currency say what "H", "unheated" and "under 5000" mean. */
  applied?: Filters;
  /** The names of sellers that the text may mention, which are then kept as they were typed. */
  sellerNames?: string[];
}

/** What a stretch of the text says, before its neighbours are considered. */
export type Reading =
  | { kind: 'term'; meaning: Meaning; corrected?: boolean }
  | { kind: 'grades'; list: 'colour' | 'clarity'; values: string[] }
  | { kind: 'letters'; letters: string[] }
  | { kind: 'measure'; filters: Filters; unitless?: boolean }
  | { kind: Glue | 'text' };

/** A reading, with its place in the text as it was typed. */
export type Piece = Reading & { start: number; end: number };

/** Reads at the cursor and leaves it after what was read. After a null it may be anywhere. */
export type Reader = (cursor: Cursor, options: ParseOptions) => Reading | null;

const WORD_GOES_ON = new RegExp(`^${WORD_CHARACTER}{2}$`);

/** A place in folded text. */
export class Cursor {
  constructor(
    readonly text: string,
    public at: number,
  ) {}

  /** Steps over a match of a sticky pattern. */
  take(sticky: RegExp): RegExpExecArray | null {
    sticky.lastIndex = this.at;
    const match = sticky.exec(this.text);
    if (match) this.at = sticky.lastIndex;
    return match;
  }

  /** The name of the first pattern that can be taken. */
  takeOneOf<Name extends string>(patterns: Record<Name, RegExp>): Name | undefined {
    return (Object.keys(patterns) as Name[]).find((name) => this.take(patterns[name]));
  }

  /** Goes back to where it was if `read` finds nothing. */
  attempt<Found>(read: () => Found): Found {
    const start = this.at;
    const found = read();
    if (!found) this.at = start;
    return found;
  }

  get isInsideWord(): boolean {
    return WORD_GOES_ON.test(this.text.slice(this.at - 1, this.at + 1));
  }
}

/** A sticky pattern that steps over spaces first. Group 1 is the match without them. */
export const pattern = (source: string) => new RegExp(`\\s*(${source})`, 'y');

/** A pattern for the longest of these phrases, which have commas between. */
export function anyOf(list: string): RegExp {
  const sources = splitPhrases(foldPhrase(list))
    .sort((a, b) => b.length - a.length)
    .map((phrase) =>
      phrase
        .replace(/[+.*]/g, '\\$&')
        .replaceAll(' ', "[\\s'’-]*")
        .replace(/[a-z]$/, '$&(?![a-z])'),
    );
  return pattern(sources.join('|'));
}

export const RANGE_WORD = anyOf(
  '-, --, –, —, −, ~, .., ..., to, up to, till, through, thru, à, 到, 至, ถึง',
);
