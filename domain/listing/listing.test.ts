import { expect, test } from 'vitest';

import { lowestPerCarat, reportCheckUrl } from '.';

test.each([
  ['gia', '0045871', 'https://www.gia.edu/report-check?reportno=0045871'],
  ['gia', 'GIA #2141 438 171', 'https://www.gia.edu/report-check?reportno=2141438171'],
  ['igi', 'LG5&r=1', 'https://www.igi.org/verify-your-report/?r=LG5%26r%3D1'],
  ['grs', 'GRS2023-051234', null],
])('the %s report %s is checked at %s', (lab, certNumber, url) => {
  expect(reportCheckUrl(lab, certNumber)).toBe(url);
});

test('the lowest price per carat is named only where prices can be compared', () => {
  const at = (pricePerCarat, more = {}) => ({ pricePerCarat, currency: 'USD', ...more });
  const onRequest = at(1, { priceOnRequest: true, currency: 'THB' });
  expect(lowestPerCarat([at(1000), at(900), onRequest])).toEqual(at(900));
  expect(lowestPerCarat([at(1000), at(900, { currency: 'GBP' })])).toBeUndefined();
  expect(lowestPerCarat([at(900), at(900), at(1000)])).toBeUndefined();
  expect(lowestPerCarat([at(900), onRequest])).toBeUndefined();
});
