import { createInstance, type i18n } from 'i18next';
import { ar } from './ar';
import { en } from './en';
import type { Language, Translate } from './message.types';

export * from './formatters';
export * from './message.types';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, ar: { translation: ar } },
    initAsync: false,
    // Translations are plain text. HTML renderers escape them.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** For server-side text: e-mails, notifications and reports. */
export function createTranslator(language: Language): Translate {
  return createI18n(language).t;
}

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return language === 'ar' ? 'rtl' : 'ltr';
}
