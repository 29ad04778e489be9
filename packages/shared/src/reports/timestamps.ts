/** `yyyy-MM-dd HH:mm:ss UTC±HH:mm` in the device's time zone, whatever its locale and calendar. */
export function formatReportTimestamp(timeMs: number): string {
  const offsetMinutes = -Math.round(new Date(timeMs).getTimezoneOffset());
  const localTime = new Date(timeMs + offsetMinutes * 60_000).toISOString();
  const offset = new Date(Math.abs(offsetMinutes) * 60_000).toISOString().slice(11, 16);
  const offsetSign = offsetMinutes < 0 ? '-' : '+';
  return `${localTime.slice(0, 10)} ${localTime.slice(11, 19)} UTC${offsetSign}${offset}`;
}

/** `yyyyMMdd-HHmm` in the device's time zone. */
export function formatFileNameTimestamp(timeMs: number): string {
  return formatReportTimestamp(timeMs).slice(0, 16).replace(/[-:]/g, '').replace(' ', '-');
}
