import type { UiScheduler } from '@lineproof/shared/adapters/UiScheduler';
import { AppState } from 'react-native';

const IDLE_TIMEOUT_MS = 8;

export function createUiScheduler(): UiScheduler {
  return { getTimeMs: createForegroundClock(), yieldToUi };
}

/** The `inactive` state of iOS counts as foreground, because JavaScript keeps running in it. */
function createForegroundClock(): () => number {
  let backgroundDurationMs = 0;
  let backgroundStartTimeMs: number | null = null;
  AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      backgroundStartTimeMs ??= performance.now();
    } else if (backgroundStartTimeMs !== null) {
      backgroundDurationMs += performance.now() - backgroundStartTimeMs;
      backgroundStartTimeMs = null;
    }
  });
  return () => (backgroundStartTimeMs ?? performance.now()) - backgroundDurationMs;
}

/** `setTimeout(0)` would wait for a frame, and does not fire while an Android activity is paused. */
function yieldToUi(): Promise<void> {
  return new Promise((resolve) => {
    requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS });
  });
}
