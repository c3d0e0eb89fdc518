import { computeStageLayout, getJoinedFeeds } from '@nearhand/shared/calls';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { navigationRef } from '../../navigation/navigation-ref';
import { makeStyles, radius, spacing, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { CallDuration } from './CallDuration';
import { ControlConsentCard, ControlIndicators } from './ControlPrompts';
import { MediaSurfaceOutlet } from './MediaSurfaceOutlet';

const VIDEO_SIZE = { width: 104, height: 104 };
/** Distances that keep the window clear of a screen's header, and of its footer and floating button. */
const CLEARANCE = { top: 68, bottom: 156 };
const DRAG_THRESHOLD = 8;

function CallWindow(): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  const { call, session, state, mainFeedId } = useCallMedia();
  const feeds = getJoinedFeeds(state);
  const { tiles } = computeStageLayout(
    { ...VIDEO_SIZE, thumbnailsTop: null, direction },
    feeds,
    mainFeedId,
    call.me.id,
  );
  const hasVideo = feeds.some(({ userId, frameSize }) => userId === mainFeedId && frameSize);

  return (
    <Touchable
      testID="minimized-call"
      aria-label={t('calls.returnToCall')}
      style={styles.window}
      onPress={() => navigationRef.navigate('Call', { callId: call.call.id }, { pop: true })}
    >
      <View style={styles.video}>
        <MediaSurfaceOutlet session={session} tiles={tiles} />
        {!hasVideo && <Avatar name={call.call.names[mainFeedId]} />}
      </View>
      <Row gap="xs" style={styles.caption}>
        <Icon name={state.self.microphone ? 'phone-in-talk' : 'microphone-off'} size={16} tone="onFill" />
        {feeds.some(({ recording }) => recording) && <Icon name="record-circle" size={16} tone="onFill" />}
        <AppText variant="caption" tone="onFill" numberOfLines={1}>
          <CallDuration />
        </AppText>
      </Row>
    </Touchable>
  );
}

/** The call as a floating window over another screen. Dragging moves it to the nearest corner. */
export function MinimizedCall(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { direction } = useTheme();
  const { width, height } = useWindowDimensions();
  const [corner, setCorner] = useState({ isTop: false, isStart: false });
  const [dragOffset] = useState(() => new Animated.ValueXY());

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_THRESHOLD,
        onPanResponderMove: (_event, { dx, dy }) => dragOffset.setValue({ x: dx, y: dy }),
        onPanResponderRelease: (_event, { moveX, moveY }) => {
          const isLeft = moveX < width / 2;
          setCorner({ isTop: moveY < height / 2, isStart: isLeft === (direction === 'ltr') });
          dragOffset.setValue({ x: 0, y: 0 });
        },
        onPanResponderTerminate: () => dragOffset.setValue({ x: 0, y: 0 }),
      }),
    [direction, dragOffset, height, width],
  );

  return (
    <View
      style={[
        styles.overlay,
        {
          top: insets.top + CLEARANCE.top,
          bottom: insets.bottom + CLEARANCE.bottom,
          marginHorizontal: Math.max(insets.left, insets.right),
          justifyContent: corner.isTop ? 'flex-start' : 'flex-end',
          alignItems: corner.isStart ? 'flex-start' : 'flex-end',
        },
      ]}
    >
      <Animated.View {...panHandlers} style={{ transform: dragOffset.getTranslateTransform() }}>
        <CallWindow />
      </Animated.View>
      <View style={styles.prompts}>
        <ControlIndicators />
        <ControlConsentCard />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  window: {
    width: VIDEO_SIZE.width,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.stage.bar,
    boxShadow: `0 4px 16px ${colors.backdrop}`,
  },
  video: { ...VIDEO_SIZE, alignItems: 'center', justifyContent: 'center' },
  caption: { justifyContent: 'center', padding: 6, backgroundColor: colors.success.fill },
  prompts: { width: '100%', maxWidth: 420, gap: spacing.sm, pointerEvents: 'box-none' },
}));
