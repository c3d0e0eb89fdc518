import {
  getSupportedScopes,
  type ControlScope,
  type ControlState,
  type PeerFeed,
} from '@nearhand/shared/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useRemoteControl } from '../../hooks/calls/useRemoteControl';
import { makeStyles, spacing, type Tone } from '../../theme';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { SCOPE_ICONS } from './ControlPrompts';
import { ZoomStepper } from './ZoomStepper';

const STATE_TONES: Record<Exclude<ControlState, 'none'>, Tone> = {
  requested: 'primary',
  declined: 'error',
  granted: 'success',
  revoked: 'neutral',
};

interface ScopeProps {
  peer: PeerFeed;
  scope: ControlScope;
}

function GrantedControls({ peer, scope }: ScopeProps): ReactNode {
  const { t } = useTranslation();
  const { sendCommand } = useRemoteControl();
  if (scope === 'zoom') {
    return (
      peer.zoom && (
        <ZoomStepper zoom={peer.zoom} onChange={(value) => sendCommand(peer.userId, { scope, value })} />
      )
    );
  }
  if (scope === 'flashlight') {
    return (
      <Button
        testID="control-torch"
        label={t(peer.torch ? 'calls.actions.torchOff' : 'calls.actions.torchOn')}
        onPress={() => sendCommand(peer.userId, { scope, on: !peer.torch })}
      />
    );
  }
  if (peer.video === 'screen') return <AppText tone="secondary">{t('calls.control.sharingScreen')}</AppText>;
  const isCameraOn = peer.video === 'camera';
  return (
    <Row wrap>
      <Button
        grow
        testID="control-camera-toggle"
        label={t(isCameraOn ? 'calls.actions.cameraOff' : 'calls.actions.cameraOn')}
        onPress={() => sendCommand(peer.userId, { scope, action: isCameraOn ? 'off' : 'on' })}
      />
      {isCameraOn && peer.cameraCount > 1 && (
        <Button
          grow
          variant="tonal"
          label={t('calls.actions.flip')}
          onPress={() => sendCommand(peer.userId, { scope, action: 'flip' })}
        />
      )}
    </Row>
  );
}

function ScopeSection({ peer, scope }: ScopeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getState, requestControl } = useRemoteControl();
  const state = getState(peer.userId, scope);
  const requestButton = (
    <Button
      variant="tonal"
      testID={`control-request-${scope}`}
      label={t(state === 'none' ? 'calls.control.ask' : 'calls.control.askAgain')}
      onPress={() => requestControl(peer.userId, scope)}
    />
  );
  return (
    <View testID={`control-${scope}`} style={styles.scope} aria-live="polite">
      <ListRow
        icon={SCOPE_ICONS[scope]}
        title={t(`calls.control.scopes.${scope}`)}
        trailing={
          state === 'none' ? (
            requestButton
          ) : (
            <Badge tone={STATE_TONES[state]} label={t(`calls.control.states.${state}`)} />
          )
        }
      />
      {state === 'granted' && <GrantedControls peer={peer} scope={scope} />}
      {(state === 'declined' || state === 'revoked') && requestButton}
    </View>
  );
}

/** For each other participant, the scopes that their device supports. */
export function RemoteControlPanel(): ReactNode {
  const { t } = useTranslation();
  const { call, state } = useCallMedia();
  return (
    <>
      <AppText tone="secondary">{t('calls.control.intro')}</AppText>
      {state.peers
        .filter(({ joined }) => joined)
        .map((peer) => {
          const scopes = getSupportedScopes(peer);
          return (
            <Card
              key={peer.userId}
              testID={`control-target-${peer.userId}`}
              title={call.call.names[peer.userId]}
            >
              {scopes.length === 0 && <AppText tone="secondary">{t('calls.control.unsupported')}</AppText>}
              {scopes.map((scope) => (
                <ScopeSection key={scope} peer={peer} scope={scope} />
              ))}
            </Card>
          );
        })}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scope: { gap: spacing.sm, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.divider },
}));
