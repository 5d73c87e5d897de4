/** Where the lines lie inside the graph. */
export interface Plot {
  left: number;
  width: number;
  height: number;
  /** The value at the top rule. */
  top: number;
  sections: number;
}

/** Above the top rule, for its label and for a line that touches it. */
export const HEADROOM = 10;
export const EARLIER_DASHES = [4, 4];
