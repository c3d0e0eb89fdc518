import { createFormatters, type Formatters } from '@nearhand/shared/i18n';
import { useMemo } from 'react';
import { getServerTime } from '../services/clock';
import { useAppSelector } from './useStore';

export function useFormatters(): Formatters {
  const language = useAppSelector((state) => state.preferences.language);
  return useMemo(() => createFormatters(language, getServerTime), [language]);
}
