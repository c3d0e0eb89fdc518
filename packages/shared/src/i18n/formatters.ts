import dayjs from 'dayjs';
import arabic from 'dayjs/locale/ar.js';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import type { Language } from './message.types';

export interface Formatters {
  /** "3 hours ago" */
  formatRelativeTime(timestamp: number): string;
  formatDate(timestamp: number): string;
  formatTime(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  /** "4:05" or "1:04:05" */
  formatDuration(seconds: number): string;
  formatNumber(value: number): string;
}

/** Digits stay Western in every language, as they are on gauges and nameplates. */
export function createFormatters(language: Language, now: () => number): Formatters {
  dayjs.extend(relativeTime);
  const toLocalizedDate = (timestamp: number): dayjs.Dayjs =>
    dayjs(timestamp).locale(language === 'ar' ? arabic : 'en');
  return {
    formatRelativeTime: (timestamp) => toLocalizedDate(Math.min(timestamp, now())).from(now()),
    formatDate: (timestamp) => toLocalizedDate(timestamp).format('D MMM YYYY'),
    formatTime: (timestamp) => toLocalizedDate(timestamp).format('HH:mm'),
    formatDateTime: (timestamp) => toLocalizedDate(timestamp).format('D MMM YYYY, HH:mm'),
    formatDuration,
    // No grouping: "1,500" reads as one and a half in much of the world.
    formatNumber: (value) => String(Number(value.toPrecision(12))),
  };
}

function formatDuration(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const padTwoDigits = (part: number): string => String(part).padStart(2, '0');
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = Math.floor(wholeSeconds / 60) % 60;
  return `${hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes}:${padTwoDigits(wholeSeconds % 60)}`;
}
