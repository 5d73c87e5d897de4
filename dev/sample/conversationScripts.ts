import type { Role } from '@/domain/member';

/** What a script may say about its stone. `price` words a share of the asking price. */
export interface Particulars {
  buyer: string;
  seller: string;
  stone: string;
  size: string;
  report: string;
  price(share: number): string;
}

/** Who writes, how many minutes after the line before, what, and whether a photo goes with it. */
export type Line = [from: Role, minutes: number, text: string, photo?: 'photo'];

export const SCRIPTS = {
  haggle: ({ buyer, seller, stone, size, report, price }) => [
    ['buyer', 0, `Hello ${seller}. Is the ${stone} still available? It is for a commission.`],
    ['seller', 24, `Hello ${buyer}, it is. ${size}, no window, with its ${report} report.`],
    ['buyer', 9, 'Could you send a daylight photo, slightly tilted?'],
    ['seller', 1130, 'By the north window, no filter.', 'photo'],
    ['buyer', 41, `Lovely. Would you take ${price(0.88)} with payment this week?`],
    ['seller', 75, `I can do ${price(0.94)}, insured shipping included.`],
    ['seller', 1, 'I can hold it until Friday.'],
  ],
  memo: ({ stone, report }) => [
    ['buyer', 0, `Could we have the ${stone} on memo for ten days?`],
    ['seller', 95, 'Seven days is our usual for a first memo. Can you give two trade references?'],
    ['buyer', 30, 'Seven works. The references will follow with our shipping details.'],
    ['seller', 260, `Both have replied. It leaves tomorrow with the original ${report} report.`],
    ['buyer', 12, 'Perfect, thank you.'],
  ],
  pair: ({ stone, size }) => [
    ['buyer', 0, `Do you have a match for the ${stone}? We need a pair for earrings.`],
    ['seller', 180, `This one is ${size}. Its sister is with the cutter, half a tone lighter.`],
    ['seller', 2, '', 'photo'],
  ],
  deal: ({ stone, price }) => [
    ['buyer', 0, `What is your best price on the ${stone}?`],
    ['seller', 50, `${price(0.95)} on thirty days, or ${price(0.92)} by transfer.`],
    ['buyer', 1500, `${price(0.92)} by transfer. Mazal.`],
    ['seller', 6, 'Mazal! The invoice is on its way.'],
  ],
  enquiry: ({ stone, report }) => [
    ['buyer', 0, `Is the ${report} report on the ${stone} less than two years old?`],
  ],
} satisfies Record<string, (particulars: Particulars) => Line[]>;

export const AFTER_ACCEPTING: Line[] = [
  ['buyer', 2, 'We have accepted your offer. When could we see the stone?'],
  ['seller', 35, 'Thank you. I will send the memo today, with the date.'],
];
