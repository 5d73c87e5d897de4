import sharp from 'sharp';

import { prepareImage, type PreparedImage } from '@/server/features/uploads/images';

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A made-up paper, such as a lab report, marked so that nobody could take it for a real one. */
export async function specimenDocument(
  title: string,
  rows: [label: string, value: string][],
): Promise<PreparedImage> {
  const lines = rows.map(([label, value], index) => {
    const y = 210 + index * 58;
    return `<text x="50" y="${y}" font-size="19" fill="#4A5568">${escaped(label)}</text>
      <text x="550" y="${y}" font-size="19" font-weight="bold" text-anchor="end">${escaped(value)}</text>
      <path d="M50 ${y + 20}H550" stroke="#E2DCC8"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="780" font-family="sans-serif">
    <rect width="600" height="780" fill="#FDFBF4"/><rect width="600" height="130" fill="#23324A"/>
    <text x="300" y="76" font-size="28" fill="#FFF" text-anchor="middle">${escaped(title)}</text>
    ${lines.join('')}
    <text x="300" y="670" font-size="72" font-weight="bold" fill="#B91C1C" text-anchor="middle">SPECIMEN</text>
    <text x="300" y="716" font-size="17" fill="#B91C1C" text-anchor="middle">Sample data. No authority or laboratory issued this.</text>
  </svg>`;
  return prepareImage(await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer());
}
