import dayjs from 'dayjs';
import arabic from 'dayjs/locale/ar.js';
import relativeTime from 'dayjs/plugin/relativeTime.js';
import updateLocale from 'dayjs/plugin/updateLocale.js';
import type { Language } from './message.types';

export interface Formatters {
  /** "3 h ago" */
  formatRelativeTime(timestamp: number): string;
  formatDate(timestamp: number): string;
  formatTime(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  /** "4:05" or "1:04:05" */
  formatDuration(seconds: number): string;
  formatNumber(value: number): string;
}

const ENGLISH_NOW = 'just now';
const ARABIC_NOW = 'الآن';

/** Shorter than the default wording, so that an age fits on one line of a list row. */
const ENGLISH_RELATIVE_TIME = {
  past: (age: string): string => (age === ENGLISH_NOW ? age : `${age} ago`),
  s: ENGLISH_NOW,
  m: '1 min',
  mm: '%d min',
  h: '1 h',
  hh: '%d h',
  d: '1 day',
  dd: '%d days',
  M: '1 month',
  MM: '%d months',
  y: '1 year',
  yy: '%d years',
};

/** Arabic has a dual, uses the plural from 3 to 10 and the singular above. The dayjs locale always uses the plural. */
function createArabicCounter(dual: string, plural: string, singular: string): (count: number) => string {
  return (count) => (count === 2 ? dual : `${count} ${count <= 10 ? plural : singular}`);
}

const ARABIC_RELATIVE_TIME = {
  ...arabic.relativeTime,
  past: (age: string): string => (age === ARABIC_NOW ? age : `منذ ${age}`),
  s: ARABIC_NOW,
  mm: createArabicCounter('دقيقتين', 'دقائق', 'دقيقة'),
  hh: createArabicCounter('ساعتين', 'ساعات', 'ساعة'),
  dd: createArabicCounter('يومين', 'أيام', 'يومًا'),
  MM: createArabicCounter('شهرين', 'أشهر', 'شهرًا'),
  yy: createArabicCounter('عامين', 'أعوام', 'عامًا'),
};

/** U+200F keeps the day beside its Arabic month when the date follows left-to-right text, such as a name. */
const DATE_FORMATS = {
  en: { date: 'D MMM YYYY', dateTime: 'D MMM YYYY, HH:mm' },
  ar: { date: '\u200fD MMM YYYY', dateTime: '\u200fD MMM YYYY، HH:mm' },
};

/** Digits stay Western in every language, as they are on gauges and nameplates. */
export function createFormatters(language: Language, now: () => number): Formatters {
  dayjs.extend(relativeTime);
  dayjs.extend(updateLocale);
  dayjs.updateLocale('en', { relativeTime: ENGLISH_RELATIVE_TIME });
  dayjs.updateLocale('ar', { relativeTime: ARABIC_RELATIVE_TIME });
  const toLocalizedDate = (timestamp: number): dayjs.Dayjs => dayjs(timestamp).locale(language);
  return {
    formatRelativeTime: (timestamp) => toLocalizedDate(Math.min(timestamp, now())).from(now()),
    formatDate: (timestamp) => toLocalizedDate(timestamp).format(DATE_FORMATS[language].date),
    formatTime: (timestamp) => toLocalizedDate(timestamp).format('HH:mm'),
    formatDateTime: (timestamp) => toLocalizedDate(timestamp).format(DATE_FORMATS[language].dateTime),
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
