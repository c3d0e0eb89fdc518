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

/** For a key known only at run time, such as an error's: the compiler cannot match it with its values. */
export function translateMessage(t: Translate, key: MessageKey, values: MessageValues = {}): string {
  return (t as unknown as (key: string, options: object) => string)(key, {
    replace: values,
    count: values.count,
  });
}
