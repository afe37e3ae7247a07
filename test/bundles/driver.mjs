import { prepareLaunch } from './host/launch.mjs';

const FRAME = 16;
const DAY = 86_400_000;
const PATIENCE = 5000;
/** Long enough for a sheet to slide, and for the shield against a second tap to drop. */
const SETTLE = 600;

/** Uses the app on a stand-in phone. Whatever it logs or throws on the way fails the step that is under way. */
export function appOn(phone) {
  const { start, emit, clock, views, gestures, problems } = prepareLaunch(phone);

  const textOf = (shown) =>
    shown.flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : [])).join(' ');
  const textIn = (view) => textOf(views.within(view));
  const all = (testId) => views.all().filter(({ props }) => props.testID === testId);
  const zones = () =>
    views.all().filter(({ props }) => props.testID?.startsWith('zone-') && props.accessible);

  async function wait(milliseconds = SETTLE) {
    for (let passed = 0; passed < milliseconds; passed += FRAME) {
      await clock.tickAsync(FRAME);
      views.mount();
      if (problems.length > 0) throw new Error(`The app reported: ${problems.join('\n')}`);
    }
  }

  /** Gives what `look` finds, in the first frame that has it. */
  async function until(wanted, look) {
    for (let passed = 0; passed < PATIENCE; passed += FRAME) {
      const found = look();
      if (found) return found;
      await wait(FRAME);
    }
    throw new Error(`Waited in vain for ${wanted}. The screen reads: ${textOf(views.all())}`);
  }

  /** The last is the one in front. */
  const find = (testId) => until(testId, () => all(testId).at(-1));

  function touch(view) {
    if (gestures.listensTo(view)) return gestures.tap(view);
    const finger = {
      identifier: 0,
      target: view.tag,
      pageX: 1,
      pageY: 1,
      timestamp: clock.performance.now(),
    };
    views.send(view, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    views.send(view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }

  async function tapView(view) {
    touch(view);
    await wait();
  }

  const tab = (title) =>
    views
      .all()
      .findLast(
        (view) => view.props.accessibilityState?.selected !== undefined && textIn(view).endsWith(title),
      );

  return {
    start,
    wait,
    until,
    find,
    all,
    zones,
    figure: () => until('the figure', () => zones().length > 0),
    textIn,
    tap: async (testId) => tapView(await find(testId)),
    openTab: async (title) => tapView(await until(title, () => tab(title))),

    goBack: async () =>
      tapView(
        await until('Back', () => views.all().findLast(({ props }) => props.accessibilityLabel === 'Back')),
      ),

    async type(testId, text) {
      views.send(await find(testId), 'topChange', { text, eventCount: 1 });
      await wait();
    },

    async comeBackInDays(days) {
      clock.setSystemTime(clock.now + days * DAY);
      emit('appStateDidChange', { app_state: 'active' });
      await wait();
    },

    /** How far down the screen the animation has put the sheet that holds this control. */
    sheetTop(testId) {
      const [control] = all(testId);
      return views
        .all()
        .filter((view) => views.animatedPropsOf(view)?.transform && views.within(view).includes(control))
        .map((view) => views.animatedPropsOf(view).transform[0].translateY)[0];
    },
  };
}
