import { joinLabels } from '@nearhand/shared/instructions';
import type { CaptureContext } from '@nearhand/shared/offline';
import type { Call } from '@nearhand/shared/reach';
import { i18n } from '../i18n';

export function buildCaptureContext({ id, assetId, assetTag, runId }: Call): CaptureContext {
  return { callId: id, assetId, runId, label: joinLabels(i18n.t('calls.title'), assetTag) };
}
