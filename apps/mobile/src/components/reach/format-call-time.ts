import type { Formatters } from '@nearhand/shared/i18n';
import type { Call } from '@nearhand/shared/reach';

/** "3 hours ago · 4:05". The duration is omitted unless the call was answered and has ended. */
export function formatCallTime({ startedAt, answeredAt, endedAt }: Call, formatters: Formatters): string {
  const age = formatters.formatRelativeTime(startedAt);
  if (answeredAt === null || endedAt === null) return age;
  return `${age} · ${formatters.formatDuration((endedAt - answeredAt) / 1000)}`;
}
