import { COLUMN_FIELDS, PRICE_FIELDS, type ColumnField } from '@/domain/imports';
import { foldText, isOneOf } from '@/domain/text';
import { currenciesOf } from '@/domain/vocabulary/prices';

/** The trade's usual headers, RapNet's among them, as `wordsOf` spells them. */
const HEADERS: Record<ColumnField, string> = {
  stockNumber: `stock, stock no, stock id, stock code, stock ref, stk no, vendor stock no, sku, lot,
    lot no, lot id, inventory, inventory no, inventory id, ref, ref no, reference, reference no,
    item no, item code, item id, stone no, stone id, packet no, packet, pkt, pkt no,
    product code, no de stock,
    no de lot, 货号, 编号, 库存编号, รหัส, รหัสสินค้า`,
  species: `species, gem, gemstone, gem type, gemstone type, stone type, stone name, gem name,
    mineral, espece, pierre, 宝石, 宝石种类, 种类, ชนิด, ชนิดพลอย`,
  variety: 'variety, trade name, trade colour, variete, 品种',
  shape: 'shape, shape cut, cut shape, shape and cut, forme, 形状, 琢型, รูปทรง',
  carat: 'weight, wt, ct, tcw, ctw, poids, 重量, 克拉, น้ำหนัก, กะรัต',
  pieces:
    'pieces, piece, pcs, pc, qty, quantity, no of stones, no of pcs, no of pieces, quantite, 数量, 粒数, จำนวน',
  colour: 'colour, col, colour grade, hue, fancy colour, couleur, 颜色, สี',
  clarity: 'clarity, clar, clarity grade, purity, purete, 净度, ความสะอาด',
  treatment: `treatment, treatments, treatment code, treatment type, enhancement, enhancements,
    traitement, 处理, 优化处理, การปรับปรุงคุณภาพ`,
  treatmentNote: 'treatment note, treatment notes, treatment details, treatment comment',
  origin: `origin, country of origin, origin country, origin source, stone origin,
    provenance, origine, 产地, แหล่งกำเนิด`,
  locality: 'locality, mine, deposit, gisement, 矿区',
  measurements: `measurements, measurement, meas, dimensions, dimension, dims, lxwxd, lxwxh, lxw,
    size mm, mm, mm size, mesures, 尺寸, ขนาด`,
  lengthMm: 'length, meas length, longueur',
  widthMm: 'width, meas width, largeur',
  depthMm: 'depth mm, meas depth, height, profondeur, hauteur',
  labGrown: 'lab grown, is lab grown, lab created, synthetic, natural lab grown, synthetique',
  certLab: `lab, laboratory, cert lab, report lab, grading lab, lab name, cert by, certified by,
    labo, laboratoire, 证书机构, 鉴定机构, สถาบัน`,
  certNumber: `cert no, cert id, report no, report id, lab no, lab report no, no de certificat,
    no certificat, 证书号, 证书编号, เลขที่ใบรับรอง`,
  totalPrice: `total, total price, price total, total amount, amount, amt, prix total, montant,
    总价, ราคารวม`,
  pricePerCarat: `price per ct, per ct, per ct price, price ct, ct price, rate per ct, ppc, p per c,
    p per ct, rapnet price, prix per ct, prix par ct, prix au ct, 克拉单价, 克拉价, ราคาต่อกะรัต`,
  price: 'price, unit price, rate, prix, 价格, 单价, ราคา',
  currency: 'currency, currency code, curr, ccy, devise, 货币, 币种, สกุลเงิน',
  priceOnRequest: 'price on request, on request, por, poa, prix sur demande',
  market: 'market, marche, 市场, ตลาด',
  status: 'status, stock status, availability, statut, 状态, สถานะ',
  id: 'brifka id',
};

/** Headers that dealers use for several things. The cells under them say which, if any. */
const UNSURE_HEADERS: [string, ColumnField[]][] = [
  ['size', ['measurements', 'carat']],
  ['stone, type, item, product, name, description, category', ['species']],
  ['cut, taille', ['shape']],
  ['quality', ['clarity']],
  ['cert, certification, report, lab report, certificat, 证书', ['certLab', 'certNumber']],
  ['depth', ['depthMm']],
  ['location, stone location', ['market']],
  ['id, code, item', ['stockNumber']],
];

/** The columns that a download of faulty rows adds. */
export const FAULT_HEADERS = ['Brifka line', 'Brifka fault'];

const SPELLINGS: [RegExp, string][] = [
  [/#|n°|(?:number|\bnum|\bnr)\b/g, ' no '],
  [/\b(?:carats?|cts|crt)\b/g, 'ct'],
  [/percarat|percts/g, 'per ct'],
  [/\/(?=\s*ct?\b)/g, ' per '],
  [/color/g, 'colour'],
  [/certificate/g, 'cert'],
  [/caratweight/g, 'ct weight'],
  [/%/g, ' percent '],
  [/\b(?:in|en)\b/g, ' '],
];

const ASKING = /^(?:ask|asking|sell|selling|sale|sales|our|wholesale|trade)$/;
const COST = /cost|purchas|\bbuy|bought|\bpaid\b|\bcout\b|achat|revient|成本|进价|ทุน/;
const LONGEST_HEADER = 80;

function wordsOf(header: string): string[] {
  const text = foldText(header.slice(0, LONGEST_HEADER)).replaceAll('_', ' ');
  const spelt = SPELLINGS.reduce((sofar, [from, to]) => sofar.replace(from, to), text);
  return spelt.match(/(?:\b[a-z]{1,2})?\p{Sc}|[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** The same for every way of writing a header: "Cert #", "CERTIFICATE_NO". */
export const headerKey = (header: string) => wordsOf(header).join('');

const keysIn = (list: string) => list.split(',').map(headerKey);
const SURE = new Map(
  COLUMN_FIELDS.flatMap((field) => keysIn(HEADERS[field]).map((key) => [key, field] as const)),
);
const UNSURE = UNSURE_HEADERS.map(([list, fields]) => ({ keys: keysIn(list), fields }));

export const isCostHeader = (header: string) => COST.test(wordsOf(header).join(' '));

/** The currencies that a price column's header allows, as in "$/ct" or "Total (EUR)". */
export function currenciesInHeader(header: string): string[] {
  const named = wordsOf(header).map(currenciesOf);
  return named.find(({ length }) => length === 1) ?? named.flat();
}

function priceFieldNamedBy(words: string[]): ColumnField | undefined {
  const bare = words.filter((word) => !ASKING.test(word) && currenciesOf(word).length === 0);
  const field = bare.length === 0 && words.length > 0 ? 'price' : SURE.get(bare.join(''));
  return isOneOf(PRICE_FIELDS, field) ? field : undefined;
}

/** "Total Carat Weight (cts)", in any order. A weight in grams has a word that is not here. */
function namesWeight(words: string[]): boolean {
  const bare = words.filter((word) => !/^(?:total|stone|gem|size|net)$/.test(word));
  return bare.length > 0 && bare.every((word) => SURE.get(word) === 'carat');
}

export function fieldsNamedBy(header: string): { fields: ColumnField[]; isSure: boolean } {
  const words = wordsOf(header);
  const key = words.join('');
  const field =
    SURE.get(key) ??
    SURE.get(key.replace(/(?:lxwx[dh])?(?:mm)?$/, '')) ??
    (namesWeight(words) ? 'carat' : priceFieldNamedBy(words));
  if (field) return { fields: [field], isSure: true };
  const fields = UNSURE.flatMap((unsure) => (unsure.keys.includes(key) ? unsure.fields : []));
  return { fields, isSure: false };
}
