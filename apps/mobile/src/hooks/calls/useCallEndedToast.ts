import { useEffect, useRef } from 'react';
import { navigationRef } from '../../navigation/navigation-ref';
import { i18n } from '../../services/i18n';
import { showToast } from '../../services/toast';

/** Offers the summary when `activeCallId` ends while minimised, without leaving the screen in use. */
export function useCallEndedToast(activeCallId: string | null): void {
  const previousCallId = useRef(activeCallId);
  useEffect(() => {
    const callId = previousCallId.current;
    previousCallId.current = activeCallId;
    if (!callId || activeCallId || !navigationRef.isReady()) return;
    const screen = navigationRef.getCurrentRoute()?.name;
    if (screen === 'Call' || screen === 'CallSummary') return;
    showToast('info', i18n.t('calls.ended'), i18n.t('calls.openSummary'), () =>
      navigationRef.navigate('CallSummary', { callId }),
    );
  }, [activeCallId]);
}
