/** Past any of these the server refuses at once, and the refusal names the limit. */
export const LIMITS = {
  imageMegabytes: 20,
  imageMegapixels: 60,
  stockFileMegabytes: 20,
  stockFileRows: 20_000,
  jsonKilobytes: 256,
  frameKilobytes: 32,
  noteLength: 4000,
  searchLength: 200,
  pageSize: 100,
  listingPhotos: 10,
  comparedStones: 4,
  openRequirements: 20,
  deadlineDays: 180,
} as const;
