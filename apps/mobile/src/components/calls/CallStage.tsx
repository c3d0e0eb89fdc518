import { computeStageLayout, getJoinedFeeds, type Size } from '@nearhand/shared/calls';
import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { makeStyles, spacing, touchTarget, useTheme } from '../../theme';
import { Row } from '../common/Row';
import { AnnotationLayer } from '../marks/AnnotationLayer';
import { AnnotationStatus } from '../marks/AnnotationStatus';
import { CallWhiteboard } from '../marks/CallWhiteboard';
import { CallStatusChips } from './CallStatusChips';
import { FeedThumbnail } from './FeedThumbnail';
import { MediaSurfaceOutlet } from './MediaSurfaceOutlet';
import { StagePlaceholder } from './StagePlaceholder';

const INITIAL_HEADER_HEIGHT = touchTarget.normal + 2 * spacing.sm;

interface CallStageProps extends PropsWithChildren {
  /** Hides the thumbnails and crops the main feed to fill the stage. */
  mainFeedOnly?: boolean;
  canDraw?: boolean;
  /** A control before the status chips. */
  headerAction?: ReactNode;
}

/** The call's video with its annotations, whiteboard and status. `children` are drawn over all of them. */
export function CallStage({
  mainFeedOnly,
  canDraw = false,
  headerAction,
  children,
}: CallStageProps): ReactNode {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { call, session, state, mainFeedId } = useCallMedia();
  const [{ width, height }, setSize] = useState<Size>(useWindowDimensions());
  const [headerHeight, setHeaderHeight] = useState(INITIAL_HEADER_HEIGHT);

  const feeds = getJoinedFeeds(state);
  const mainFeed = feeds.find(({ userId }) => userId === mainFeedId);
  const frame = { width, height, direction, thumbnailsTop: mainFeedOnly ? null : headerHeight };
  const { fit, tiles } = computeStageLayout(frame, feeds, mainFeedId, call.me.id);
  const name = call.call.names[mainFeedId] ?? '';

  function getPlaceholderMessage(): string | null {
    const isOwnFeed = mainFeed === state.self;
    // Showing a shared screen on that same screen would repeat it endlessly.
    if (isOwnFeed && mainFeed.video === 'screen') return t('calls.stage.ownScreen');
    if (mainFeed?.frameSize) return null;
    if (mainFeed?.video === 'off')
      return isOwnFeed ? t('calls.stage.ownCameraOff') : t('calls.stage.cameraOff', { name });
    return call.phase === 'outgoing' ? t('calls.status.ringing') : t('calls.status.connecting');
  }
  const placeholderMessage = getPlaceholderMessage();

  return (
    <View
      testID="call-stage"
      style={styles.stage}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {isFocused && <MediaSurfaceOutlet session={session} tiles={tiles} />}
      {placeholderMessage !== null && (
        <StagePlaceholder name={name} message={placeholderMessage} isTransparent={!mainFeed?.frameSize} />
      )}
      <AnnotationLayer videoSize={mainFeed?.frameSize ?? null} fit={fit} canDraw={canDraw} />
      <View style={styles.header} onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        {headerAction}
        <Row wrap style={styles.chips}>
          <CallStatusChips />
          <AnnotationStatus />
        </Row>
      </View>
      {tiles.slice(1).map((tile) => (
        <FeedThumbnail key={tile.userId} tile={tile} />
      ))}
      <CallWhiteboard assetId={call.call.assetId} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage.background },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  chips: { flex: 1, minHeight: touchTarget.normal, alignContent: 'center', pointerEvents: 'box-none' },
}));
