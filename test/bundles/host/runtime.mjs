import { constants, createContext } from 'node:vm';

/** A JavaScript runtime on the phone's clock, given as its global object. */
export function createRuntime(clock) {
  const runtime = createContext(constants.DONT_CONTEXTIFY);
  runtime.Date.now = () => clock.now;
  return Object.assign(runtime, { global: runtime, TextEncoder, atob, btoa });
}

/** Their handles are numbers, where Node's are objects. */
export const timersOn = (clock) => ({
  setTimeout: (...args) => Number(clock.setTimeout(...args)),
  setInterval: (...args) => Number(clock.setInterval(...args)),
  requestAnimationFrame: (callback) => Number(clock.requestAnimationFrame(callback)),
  clearTimeout: clock.clearTimeout,
  clearInterval: clock.clearInterval,
  cancelAnimationFrame: clock.cancelAnimationFrame,
  nativePerformanceNow: clock.performance.now,
});

/** React's work is a task of its own, as on a phone, so that updates are batched as they are there. */
export function schedulerOn(clock) {
  function run(work) {
    while (typeof work === 'function') work = work(false);
  }
  return {
    unstable_scheduleCallback: (priority, work) => clock.setImmediate(run, work),
    unstable_cancelCallback: clock.clearImmediate,
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_now: clock.performance.now,
  };
}
