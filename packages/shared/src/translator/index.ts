import { createI18n, type Language, type Translate } from '../i18n';
import { ar } from '../i18n/ar';

/** For server-side text: e-mails, notifications and reports. Unlike the app, it bundles every language. */
export function createTranslator(language: Language): Translate {
  const i18n = createI18n();
  i18n.addResourceBundle('ar', 'translation', ar);
  return i18n.getFixedT(language);
}
