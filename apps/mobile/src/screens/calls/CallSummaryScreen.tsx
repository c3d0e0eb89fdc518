import { describeSubject, isCallLive, type CallView } from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallCaptures } from '../../components/calls/CallCaptures';
import { ChatTranscript } from '../../components/calls/CallChat';
import { OutcomeCard } from '../../components/calls/OutcomeCard';
import { UnansweredCall } from '../../components/calls/UnansweredCall';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SaveAsKnowledgeButton } from '../../components/knowledge/SaveAsKnowledgeButton';
import { CallMarksSummary } from '../../components/marks/CallMarksSummary';
import { useOutcomeDraft, type OutcomeDraft } from '../../hooks/calls/useOutcomeDraft';
import { useCallView } from '../../hooks/reach/useCallView';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';
import { useGoBack } from '../../navigation/useGoBack';
import { useParams } from '../../navigation/useParams';

function CallDetails({ view }: { view: CallView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime, formatDuration } = useFormatters();
  const { call, answeredAt, endedAt, members } = view;
  const { assetId } = call;
  const subject = describeSubject(call, t);
  const duration =
    answeredAt !== null && endedAt !== null ? formatDuration((endedAt - answeredAt) / 1000) : null;

  return (
    <Card testID="call-details">
      <ListRow
        icon="video"
        title={members
          .filter(({ hasJoined }) => hasJoined)
          .map(({ name }) => name)
          .join(t('reach.listSeparator'))}
        detail={`${formatDateTime(call.startedAt)} · ${duration ? t('calls.summary.duration', { duration }) : t('calls.summary.ongoing')}`}
      />
      {subject ? (
        <ListRow
          icon="engine"
          title={subject}
          onPress={assetId ? () => navigation.navigate('AssetDetail', { assetId }) : undefined}
        />
      ) : null}
      {call.note ? <Notice title={t('calls.job.note')} text={call.note} /> : null}
    </Card>
  );
}

function SummaryContent({ view, outcome }: { view: CallView; outcome: OutcomeDraft }): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  if (view.answeredAt === null && !isCallLive(view.state)) return <UnansweredCall view={view} />;

  const callId = view.call.id;
  const hasJoined = view.members.some((candidate) => candidate.id === member.id && candidate.hasJoined);
  return (
    <>
      <CallDetails view={view} />
      <OutcomeCard outcome={outcome} canEdit={hasJoined} />
      <Card testID="call-summary-captures" title={t('calls.panels.captures')}>
        <CallCaptures callId={callId} emptyText={t('calls.summary.noCaptures')} />
        {hasJoined && <SaveAsKnowledgeButton callId={callId} />}
      </Card>
      {hasJoined && <CallMarksSummary callId={callId} />}
      {hasJoined && (
        <Card title={t('calls.panels.chat')}>
          <ChatTranscript callId={callId} emptyText={t('calls.summary.noChat')} />
        </Card>
      )}
    </>
  );
}

export function CallSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { callId } = useParams<'CallSummary'>();
  const isWide = useIsWideLayout();
  const goBack = useGoBack();
  const liveView = useCallView(callId);
  const outcome = useOutcomeDraft(callId, liveView.data?.call.outcome ?? '');
  const finish = useAction(async () => {
    await outcome.saveDraft();
    goBack();
  });

  return (
    <Screen
      testID="call-summary"
      title={t('calls.summary.title')}
      maxWidth={760}
      footer={
        <Button
          grow={!isWide}
          testID="call-summary-done"
          label={t('common.done')}
          busy={finish.busy}
          onPress={finish.run}
        />
      }
    >
      <AsyncContent live={liveView}>
        {(view) => <SummaryContent view={view} outcome={outcome} />}
      </AsyncContent>
    </Screen>
  );
}
