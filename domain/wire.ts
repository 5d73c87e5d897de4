/** A page of any list. Pass `nextCursor` back as `cursor` until it is null. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The body of every 4xx answer, worded in the caller's language. */
export interface RefusalBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** One JSON frame on the socket. */
export interface Frame {
  type: string;
}

/** An ISO 8601 instant. */
export type Instant = string;

/** A calendar date as YYYY-MM-DD, with no time zone. */
export type PlainDate = string;
