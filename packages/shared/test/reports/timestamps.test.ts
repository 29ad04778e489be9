import { afterEach, expect, it, vi } from 'vitest';

import { formatFileNameTimestamp, formatReportTimestamp } from '../../src/reports/timestamps';

const timeMs = Date.UTC(2026, 11, 31, 23, 30, 5);

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['UTC', '2026-12-31 23:30:05 UTC+00:00'],
  ['Asia/Kathmandu', '2027-01-01 05:15:05 UTC+05:45'],
  ['America/St_Johns', '2026-12-31 20:00:05 UTC-03:30'],
])('formats the local time and offset in %s', (timeZone, expected) => {
  vi.stubEnv('TZ', timeZone);
  expect(formatReportTimestamp(timeMs)).toBe(expected);
});

it('uses the offset that applied at the given time', () => {
  vi.stubEnv('TZ', 'Europe/London');
  expect(formatReportTimestamp(Date.UTC(2026, 6, 1))).toBe('2026-07-01 01:00:00 UTC+01:00');
});

it('uses local time in file names', () => {
  vi.stubEnv('TZ', 'Asia/Tokyo');
  expect(formatFileNameTimestamp(timeMs)).toBe('20270101-0830');
});
