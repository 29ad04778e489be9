import { installFakeAppState } from './fakeAppState';
import { createUiScheduler } from '../../src/adapters/uiScheduler';

let setAppState;
let scheduler;
let systemTimeMs;

beforeEach(() => {
  systemTimeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => systemTimeMs);
  setAppState = installFakeAppState();
  scheduler = createUiScheduler();
});

function advanceTime(state, durationMs) {
  setAppState(state);
  systemTimeMs += durationMs;
}

test.each(['active', 'inactive'])('the clock advances in the %s state', (state) => {
  advanceTime(state, 40);

  expect(scheduler.getTimeMs()).toBe(40);
});

test('the clock stops in the background', () => {
  advanceTime('active', 40);
  advanceTime('background', 60_000);

  expect(scheduler.getTimeMs()).toBe(40);
});

test('the clock excludes every background period', () => {
  advanceTime('background', 60_000);
  advanceTime('active', 40);
  advanceTime('background', 60_000);
  advanceTime('background', 60_000);
  advanceTime('active', 2);

  expect(scheduler.getTimeMs()).toBe(42);
});

test('yieldToUi resolves from an idle callback that has a timeout', async () => {
  globalThis.requestIdleCallback = jest.fn((callback) => callback());

  await scheduler.yieldToUi();

  expect(jest.mocked(requestIdleCallback).mock.lastCall[1].timeout).toBeGreaterThan(0);
});
