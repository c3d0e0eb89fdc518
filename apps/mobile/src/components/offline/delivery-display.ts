import type { OutboxEntry, UploadState } from '@nearhand/shared/offline';
import type { TFunction } from 'i18next';
import type { Tone } from '../../theme';
import type { IconName } from '../common/Icon';

export interface DeliveryDisplay {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** For a capture known only from the server, which this device cannot retry. */
export function getUploadStateDisplay(uploadState: UploadState, t: TFunction): DeliveryDisplay {
  switch (uploadState) {
    case 'queued':
      return { label: t('offline.states.queued'), tone: 'neutral', icon: 'clock-outline' };
    case 'uploading':
      return { label: t('offline.states.uploading'), tone: 'primary', icon: 'cloud-upload-outline' };
    case 'done':
      return { label: t('offline.states.done'), tone: 'success', icon: 'check' };
    case 'failed':
      return { label: t('offline.states.notUploaded'), tone: 'error', icon: 'alert-circle-outline' };
  }
}

export function getEntryDisplay(
  { status }: OutboxEntry,
  progress: number | undefined,
  t: TFunction,
): DeliveryDisplay {
  if (status === 'sent') return getUploadStateDisplay('done', t);
  if (status === 'failed') return { label: t('offline.states.failed'), tone: 'error', icon: 'refresh' };
  if (status === 'rejected') return { label: t('offline.states.rejected'), tone: 'error', icon: 'cancel' };
  if (progress === undefined) return getUploadStateDisplay('queued', t);
  const label = t('offline.states.uploadingPercent', { percent: Math.round(progress * 100) });
  return { ...getUploadStateDisplay('uploading', t), label };
}
