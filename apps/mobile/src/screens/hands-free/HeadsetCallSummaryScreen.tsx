import { joinLabels } from '@nearhand/shared/instructions';
import { describeSubject, getCounterpartNames, type CallView } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeadsetContent } from '../../components/hands-free/HeadsetContent';
import { HeadsetMessage } from '../../components/hands-free/HeadsetMessage';
import { HeadsetScreen } from '../../components/hands-free/HeadsetScreen';
import { BackCommand, HomeCommand } from '../../components/hands-free/NavigationCommands';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { useCallView } from '../../hooks/reach/useCallView';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';

function CallResult({ view: { call, answeredAt, endedAt, endReason } }: { view: CallView }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const names = getCounterpartNames(call, useMember().id).join(t('reach.listSeparator'));
  const captureCount = useCaptures({ callId: call.id }).data?.length ?? 0;
  if (answeredAt === null) {
    const title = t(endReason === 'declined' ? 'calls.unanswered.declined' : 'calls.unanswered.noAnswer');
    return <HeadsetMessage icon="phone-missed" tone="warning" title={title} message={names} />;
  }
  const details = joinLabels(
    describeSubject(call, t),
    endedAt !== null &&
      t('calls.summary.duration', { duration: formatDuration((endedAt - answeredAt) / 1000) }),
    captureCount > 0 && t('handsFree.summary.captures', { total: captureCount }),
  );
  return (
    <HeadsetMessage
      icon="phone-check"
      tone="success"
      title={t('handsFree.call.title', { names })}
      message={details}
    />
  );
}

export function HeadsetCallSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const liveView = useCallView(useParams<'CallSummary'>().callId);
  const commands = (
    <>
      <BackCommand />
      <HomeCommand />
    </>
  );
  return (
    <HeadsetScreen testID="headset-call-summary" title={t('calls.summary.title')} commands={commands}>
      <HeadsetContent live={liveView}>{(view) => <CallResult view={view} />}</HeadsetContent>
    </HeadsetScreen>
  );
}
