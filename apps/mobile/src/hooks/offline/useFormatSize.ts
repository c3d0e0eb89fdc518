import { useTranslation } from 'react-i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function useFormatSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  return (sizeBytes) =>
    sizeBytes < MEGABYTE
      ? t('offline.size.kilobytes', { value: Math.ceil(sizeBytes / KILOBYTE) })
      : t('offline.size.megabytes', { value: (sizeBytes / MEGABYTE).toFixed(1) });
}
