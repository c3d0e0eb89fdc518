import { createI18n, type Language } from '@nearhand/shared/i18n';
import './intl-polyfills';

/** The i18next instance, for code outside components. Components use `useTranslation`. */
export const i18n = createI18n();

/** English is bundled as the fallback. Arabic is loaded on demand, which keeps it out of the start-up script. */
export async function setLanguage(language: Language): Promise<void> {
  if (language === 'ar') {
    const { ar } = await import('@nearhand/shared/i18n/ar');
    i18n.addResourceBundle('ar', 'translation', ar);
  }
  await i18n.changeLanguage(language);
}
