import { expect, test } from 'vitest';

import { ZONES } from '@/lib/rules/logbook/zones';
import { logOf, newYork, pump } from '@/test/support/logs';

import { findPlacements } from './search';
import { placeText } from './words';

const found = (log, query) => findPlacements(log, query, {}, newYork).map(({ id }) => id);

test.each([
  ['thigh, upper', ['p0']],
  ['thigh,upper', ['p0']],
  ['Pump set · “thigh” – (left).', ['p0']],
  ['left-thigh', ['p0']],
  ['didnt', ['p0']],
  ['1.5', ['p0']],
  ['abdomen upper-left', ['p2']],
  ['?', ['p1']],
  ['痛い。', ['p2']],
  ['😀!', ['p2']],
])('searching %j finds %j', (query, ids) => {
  const log = logOf([
    [pump, 'thigh-front-left/upper', 9, 6, "didn't hurt, 1.5 units"],
    [pump, 'abdomen-lower-left/upper-outer', 6, 3, '1 or 5?'],
    [pump, 'abdomen-upper-left', 3, null, '痛い 😀'],
  ]);
  expect(found(log, query)).toEqual(ids);
});

test('every place is found as the app writes it', () => {
  for (const { id, spots } of ZONES) {
    const log = logOf([[pump, `${id}/${spots[0].id}`, 1]]);
    expect(found(log, placeText(log.placements[0]))).toEqual(['p0']);
  }
});
