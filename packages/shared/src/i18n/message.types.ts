import type { ParseKeys, TFunction } from 'i18next';
import type { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export type MessageKey = ParseKeys;
export type MessageValues = Record<string, string | number>;
export type Translate = TFunction;
