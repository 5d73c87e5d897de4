export const UPLOAD_PURPOSES = ['listing', 'certificate', 'verification', 'message'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

/** The longest side, in pixels, of each stored copy. */
export const IMAGE_SIZES = { full: 2400, card: 560 } as const;
export type ImageSize = keyof typeof IMAGE_SIZES;

/** Listing photos are open to whoever has their address. Every other file needs the token. */
export const isPublicFile = (fileUrl: string) => fileUrl.startsWith('/photos/');
