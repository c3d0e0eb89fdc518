import {
  describeSubject,
  getCallResult,
  getCounterpartIds,
  getCounterpartNames,
  pickCallSubject,
  type Call,
  type CallResult,
} from '@nearhand/shared/reach';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Dialer } from '../../hooks/reach/useDialer';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { AppText, type TextTone } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { formatCallTime } from './format-call-time';
import { PersonRow } from './PersonRow';

const RESULT_STYLES: Record<CallResult, { icon: IconName; tone: TextTone }> = {
  ringing: { icon: 'phone-ring', tone: 'success' },
  ongoing: { icon: 'phone-in-talk', tone: 'success' },
  outgoing: { icon: 'call-made', tone: 'secondary' },
  incoming: { icon: 'call-received', tone: 'secondary' },
  missed: { icon: 'call-missed', tone: 'error' },
  declined: { icon: 'phone-hangup', tone: 'secondary' },
  busy: { icon: 'call-made', tone: 'warning' },
  cancelled: { icon: 'call-made', tone: 'secondary' },
  'no-answer': { icon: 'call-made', tone: 'warning' },
};

export function CallRow({ call, now, dialer }: { call: Call; now: number; dialer: Dialer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const userId = useMember().id;
  const result = getCallResult(call, userId, now);
  const { icon, tone } = RESULT_STYLES[result];
  const [callBackId] = getCounterpartIds(call, userId);
  const names = getCounterpartNames(call, userId);
  const hasSummary = result === 'incoming' || result === 'outgoing';

  return (
    <Row>
      <PersonRow
        name={names.join(t('reach.listSeparator'))}
        details={[describeSubject(call, t)]}
        onPress={hasSummary ? () => navigation.navigate('CallSummary', { callId: call.id }) : undefined}
      >
        <Row wrap gap="xs">
          <Icon name={icon} size={16} tone={tone} />
          <AppText variant="label" tone={tone}>
            {t(`reach.history.results.${result}`)}
          </AppText>
          <AppText variant="detail" tone="secondary">
            · {formatCallTime(call, formatters)}
          </AppText>
        </Row>
      </PersonRow>
      {callBackId && result !== 'ongoing' && result !== 'ringing' && (
        <IconButton
          tonal
          testID="call-back"
          icon="video-outline"
          label={t('reach.callName', { name: names[0] })}
          onPress={() => dialer.dialById.run(callBackId, pickCallSubject(call))}
        />
      )}
    </Row>
  );
}
