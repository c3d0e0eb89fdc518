import type { DecimalMark } from '@nearhand/shared/instructions';
import { getLocales } from 'expo-localization';

/** The device region's decimal mark. It only disambiguates input such as `1,250`; both marks are always accepted. */
export const DEVICE_DECIMAL_MARK: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';
