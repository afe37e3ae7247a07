import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { newYork } from '@/test/support/logs';

import { boundsOf, createCalendar } from './calendar';
import { DAY, HOUR, keepKnownInstant, toIso } from './instants';

const day = (text) => Date.parse(text) / DAY;

test.each([
  ['2026-03-08', 23],
  ['2026-11-01', 25],
  ['2026-06-01', 24],
])('%s lasts %i hours in New York', (date, hours) => {
  const [start, end] = boundsOf({ from: day(date), to: day(date) }, newYork);
  expect((end - start) / HOUR).toBe(hours);
});

test('a skipped wall time moves forward, and a repeated one means its first occurrence', () => {
  expect(toIso(newYork.instantAt(Date.parse('2026-03-08T02:30Z')))).toBe('2026-03-08T07:30:00.000Z');
  expect(toIso(newYork.instantAt(Date.parse('2026-11-01T01:30Z')))).toBe('2026-11-01T05:30:00.000Z');
});

test('a day whose midnight is skipped starts at 1 am', () => {
  expect(toIso(createCalendar('America/Santiago').startOf(day('2026-09-06')))).toBe(
    '2026-09-06T04:00:00.000Z',
  );
});

test.each([
  'America/New_York',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Africa/Casablanca',
  'Pacific/Kiritimati',
])('wall times in %s agree with Intl', (timeZone) => {
  const calendar = createCalendar(timeZone);
  const reference = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'medium' });
  const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2035, 0) });
  fc.assert(
    fc.property(instants, (instant) => {
      expect(toIso(calendar.wallTime(instant)).slice(0, 19)).toBe(
        reference.format(instant).replace(' ', 'T'),
      );
      const [start, end] = boundsOf({ from: calendar.dayOf(instant), to: calendar.dayOf(instant) }, calendar);
      expect(start <= instant && instant < end).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a pick in the minute of a known instant means that instant', () => {
  const stored = Date.parse('2027-01-06T10:05:42.123Z');
  expect(keepKnownInstant(Date.parse('2027-01-06T10:05Z'), [stored])).toBe(stored);
  expect(keepKnownInstant(Date.parse('2027-01-06T10:06Z'), [stored])).toBe(Date.parse('2027-01-06T10:06Z'));
});
