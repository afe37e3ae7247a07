import storage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from 'expo-router/testing-library';

import { caseLog, logOf, NOW, pump } from '@/test/support/logs';
import { withLogged, withPlanShared } from '@/test/support/plans';

import { isAndroid, openApp, returnAfter, stored, tap, touchZone, wait } from './driver';
import { closeSystemSheets, phone, print, sharing } from './fakes';

const openPlan = (name = 'rest-not-followed', options) =>
  openApp(caseLog(name), { url: '/coming-up', ...options });
const keptSteps = () => stored('prefs').sharedPlan?.steps.length;

/** A screen reader finds a control by its role and name, and its double tap arrives as a click. */
async function activate(name, role = 'button') {
  fireEvent(screen.getByRole(role, { name }), 'click', { nativeEvent: {}, currentTarget: 1, target: 1 });
  await wait();
}

test('two taps from Body hand the plan to the share sheet, and it is kept', async () => {
  await openApp(caseLog('rest-not-followed'), { settings: { regionCode: 'DE' } });
  await tap('open-coming-up');
  expect(screen.getAllByTestId('plan-step')).toHaveLength(9);
  await tap('plan-share');

  const [{ html, ...page }] = print.printToFileAsync.mock.lastCall;
  expect(phone.shared).toEqual([
    {
      name: 'site-plan-2027-01-06-to-2027-01-20.pdf',
      mimeType: 'application/pdf',
      content: Buffer.from(`%PDF ${html}`),
    },
  ]);
  expect(page).toMatchObject({ width: 595, height: 842 });
  expect(html.includes('@page')).toBe(isAndroid);
  expect(keptSteps()).toBe(9);
  expect(Date.parse(stored('prefs').sharedPlan.sharedAt) - NOW).toBeLessThan(5000);

  await tap('plan-7');
  await tap('plan-print');
  expect(print.printAsync).toHaveBeenCalledTimes(1);
  expect(keptSteps()).toBe(6);
});

test('a screen reader answers the questions, reads the steps and shares them', async () => {
  await openPlan('back-from-camp');
  for (const name of ['Pod', 'Sensor']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.queryByTestId('plan-share')).toBeNull();
    await activate('Yes, still on');
  }
  await activate('4 weeks', 'radio');
  const steps = screen.getAllByRole('listitem');
  expect(steps[0]).toHaveAccessibleName('1, Back of left arm, lower spot, Now, Sensor');
  expect(steps.at(-1)).toHaveAccessibleName(/^15, .*, If needed, /);
  await activate('Share this plan');
  expect(phone.shared.map(({ name }) => name)).toEqual(['site-plan-2027-01-06-to-2027-02-03.pdf']);
});

test.each([
  ['made', print.printToFileAsync],
  ['shared', sharing.shareAsync],
])('a plan that could not be %s is not kept, and Retry works', async (_, call) => {
  await openPlan();
  call.mockRejectedValueOnce(new Error('It broke'));
  await tap('plan-share');
  expect(screen.getByTestId('export-error')).toHaveTextContent(/It broke/);
  expect(keptSteps()).toBeUndefined();
  await tap('export-retry');
  expect([phone.shared.length, keptSteps()]).toEqual([1, 9]);
});

test.each([
  ['its sheet closes', closeSystemSheets],
  ['the user leaves for another app', () => returnAfter(0)],
])('it is kept once %s', async (_, goOn) => {
  await openPlan();
  phone.keepsOpen = true;
  await tap('plan-share');
  expect(keptSteps()).toBeUndefined();
  await goOn();
  await wait();
  expect(keptSteps()).toBe(9);
});

test('with storage full the plan is still shared, and the app says that it was not saved', async () => {
  await openPlan();
  storage.failWrites({ count: Infinity });
  await tap('plan-share');
  expect(phone.shared).toHaveLength(1);
  expect(screen.queryByTestId('export-error')).toBeNull();
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn't save/);
});

test("a check that keeps a rash marked into the plan's dates says so, also above the zone's sheet", async () => {
  const on = withLogged(
    logOf([], {
      devices: [pump],
      only: ['chest-left', 'chest-right'],
      marks: [['rash', 'chest-right', 13, -1]],
    }),
    pump,
    'chest-left',
    NOW,
  );
  await openApp(withPlanShared(on, NOW));
  await touchZone('hold', 'chest-right');
  for (const handle of ['mark-row', 'check-worse', 'check-save']) await tap(handle);
  expect(screen.getByTestId('toast')).toHaveTextContent(/The shared plan uses this skin/);
  await tap('toast-sequel');
  expect(screen.getByTestId('plan-outdated')).toHaveTextContent(/Right upper chest/);
});
