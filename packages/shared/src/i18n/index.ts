import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import type { Language } from './message.types';

export * from './formatters';
export * from './message.types';

/** Creates an i18next instance that has only the English messages. */
export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // Translations are plain text. HTML renderers escape them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
