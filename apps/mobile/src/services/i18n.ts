import 'intl-pluralrules';
import { createI18n } from '@nearhand/shared/i18n';

/** The i18next instance, for code outside components. Components use `useTranslation`. */
export const i18n = createI18n('en');
