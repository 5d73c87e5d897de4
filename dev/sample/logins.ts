export const SAMPLE_PASSWORD = 'sample-stones';

export const SAMPLE_LOGINS = {
  buyer: 'buyer@brifka.example',
  seller: 'seller@brifka.example',
  reviewer: 'reviewer@brifka.example',
  pending: 'pending@brifka.example',
  unpaid: 'unpaid@brifka.example',
} as const;

export type SampleLogin = keyof typeof SAMPLE_LOGINS;
