/** Every heart is drawn from one list of ids, which this keeps small. */
export const MAX_SAVED_STONES = 2000;

export interface SavedIds {
  listingIds: string[];
}
