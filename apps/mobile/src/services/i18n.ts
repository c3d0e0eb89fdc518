import 'intl-pluralrules';
import { createI18n } from '@nearhand/shared/i18n';

/** Components use `useTranslation`. This is for text made outside them. */
export const i18n = createI18n('en');
