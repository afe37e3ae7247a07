import { fireEvent, screen } from 'expo-router/testing-library';

import { ABDOMEN, ago, daysAgo, logOf, pump } from '@/test/support/logs';

import { openApp, perform, pickTime, stored, tap, touchZone, zoneName } from './driver';

const withLump = () =>
  logOf([], { devices: [pump], marks: [['lump', 'chest-left', 40, null, { placementId: 'p0' }]] });

describe.each([
  ['touch', { inspect: (zoneId) => touchZone('hold', zoneId), press: tap }],
  [
    'accessibility action',
    {
      inspect: (zoneId) => perform(`zone-${zoneId}`, 'details'),
      press: (handle) => perform(handle, 'activate'),
    },
  ],
])('by %s', (_, { inspect, press }) => {
  test('a lump is checked, and then found gone', async () => {
    await openApp(withLump());
    await inspect('chest-left');
    await tap('mark-row');
    await tap('check-save');
    expect(screen.getByText('Choose how it is')).toBeOnTheScreen();
    await tap({ role: 'radio', name: 'Worse' });
    fireEvent.changeText(screen.getByTestId('mark-width'), '25');
    await tap('check-save');
    expect(stored('skinMarks')[0].checks).toMatchObject([{ change: 'worse', sizeMm: 25 }]);

    await inspect('chest-left');
    for (const handle of ['mark-row', 'check-gone', 'check-save']) await tap(handle);
    expect(zoneName('chest-left')).toBe('Left upper chest, ready');
    await tap('toast-undo');
    expect(zoneName('chest-left')).toMatch(/disabled.*lump/);
  });

  test('zones are paused on the figure, and the pause is ended early', async () => {
    await openApp(logOf(), { url: '/skin' });
    await tap('pause-add');
    for (const zoneId of ABDOMEN) await press(`pick-${zoneId}`);
    expect(screen.getByRole('checkbox', { name: 'Abdomen', checked: true })).toBeOnTheScreen();
    await tap('pause-save');
    expect(screen).toHavePathname('/skin');
    expect(stored('pauses')).toMatchObject([
      { zoneIds: ABDOMEN, until: expect.stringMatching(/^2027-02-05/) },
    ]);

    for (const handle of ['skin-row', 'pause-end']) await tap(handle);
    expect(ago(stored('pauses')[0].until)).toBeCloseTo(0);
  });
});

test("the platform's picker dates a mark, which unties it", async () => {
  await openApp(withLump(), { url: '/skin' });
  for (const handle of ['skin-row', 'mark-edit', 'mark-date']) await tap(handle);
  await pickTime('Noted', daysAgo(45));
  await tap('mark-save');
  const [mark] = stored('skinMarks');
  expect([ago(mark.notedAt), mark.placementId]).toEqual([45, undefined]);
});
