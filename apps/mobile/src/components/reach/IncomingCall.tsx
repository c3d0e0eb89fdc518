import { describeSubject, type CurrentCall } from '@nearhand/shared/reach';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, radius, spacing } from '../../theme';
import { AppStatusBar } from '../common/AppStatusBar';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { DirectionalView } from '../common/DirectionalView';
import { Row } from '../common/Row';
import { ToastHost } from '../common/ToastHost';
import { TopmostOverlay } from './TopmostOverlay';

export function IncomingCall({ current: { call, others } }: { current: CurrentCall }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const wide = useIsWideLayout();
  const { acceptCall, declineCall } = useCallActions();
  const accept = useAction(acceptCall);
  const callerNames = others.filter(({ status }) => status === 'joined').map(({ name }) => name);
  const subjectText = describeSubject(call, t);

  useEffect(() => Keyboard.dismiss(), []);

  // `AcceptedCall` takes over while the acceptance is in progress.
  if (accept.busy) return null;
  return (
    <TopmostOverlay label={t('reach.incoming.title')}>
      <AppStatusBar style="light" />
      <DirectionalView style={styles.backdrop}>
        <View
          testID="incoming-call"
          style={[
            styles.panel,
            wide ? styles.dialog : styles.fullScreen,
            { paddingTop: insets.top, paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            <AppText role="alert" center style={styles.secondaryText}>
              {t('reach.incoming.title')}
            </AppText>
            <Avatar name={callerNames[0]} size={96} />
            <AppText variant="step" tone="onFill" center>
              {callerNames.join(t('reach.listSeparator'))}
            </AppText>
            {subjectText || call.note ? (
              <View style={styles.subject}>
                {subjectText ? (
                  <AppText variant="title" tone="onFill" center>
                    {subjectText}
                  </AppText>
                ) : null}
                {call.note ? (
                  <AppText tone="onFill" center>
                    {call.note}
                  </AppText>
                ) : null}
              </View>
            ) : null}
            {call.requestId && (
              <AppText center style={styles.secondaryText}>
                {t('reach.incoming.answersRequest')}
              </AppText>
            )}
            {call.state === 'ringing' && call.calleeIds.length > 1 && (
              <AppText center style={styles.secondaryText}>
                {t('reach.incoming.firstAvailable')}
              </AppText>
            )}
          </ScrollView>
          <Row wrap gap="lg" style={styles.actions}>
            <Button
              large
              grow
              testID="decline-call"
              tone="error"
              icon="phone-hangup"
              label={t('reach.incoming.decline')}
              onPress={declineCall}
              style={styles.action}
            />
            <Button
              large
              grow
              testID="accept-call"
              tone="success"
              icon="video"
              label={t('reach.incoming.accept')}
              onPress={accept.run}
              style={styles.action}
            />
          </Row>
        </View>
        <ToastHost />
      </DirectionalView>
    </TopmostOverlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  panel: { backgroundColor: colors.stage.bar },
  fullScreen: { flex: 1 },
  dialog: { margin: 'auto', width: 440, maxHeight: '90%', borderRadius: radius.sheet },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  secondaryText: { color: colors.stage.textSecondary },
  subject: {
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.stage.control,
  },
  actions: { padding: spacing.xxl },
  action: { minHeight: 72, borderRadius: radius.round },
}));
