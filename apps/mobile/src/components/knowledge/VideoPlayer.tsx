import { useIsFocused } from '@react-navigation/native';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { makeStyles } from '../../theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import type { ViewPlayer } from '../offline/VideoPlayback';

const POSITION_INTERVAL_MS = 500;

/** A new object requests a new seek, even to the same position. */
export interface SeekRequest {
  positionSec: number;
  shouldPlay: boolean;
}

interface VideoPlayerProps {
  storageKey: string;
  seekRequest: SeekRequest;
  onPositionChange: (positionSec: number) => void;
}

type PlaybackProps = Omit<VideoPlayerProps, 'storageKey'> & { url: string; onError: () => void };

function Playback({ url, seekRequest, onPositionChange, onError }: PlaybackProps): ReactNode {
  // A renewed signed URL must not recreate the player and restart the video.
  const [initialUrl] = useState(url);
  const player = useVideoPlayer(initialUrl);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isFocused = useIsFocused();
  const appliedRequest = useRef<SeekRequest | null>(null);

  // A player ignores a seek until its source has loaded, so the request is applied once it is ready.
  useEffect(() => {
    const hasLoaded = status === 'readyToPlay' || appliedRequest.current !== null;
    if (!hasLoaded || appliedRequest.current === seekRequest) return;
    appliedRequest.current = seekRequest;
    player.currentTime = seekRequest.positionSec;
    if (seekRequest.shouldPlay) player.play();
  }, [player, seekRequest, status]);

  useEffect(() => {
    if (!isFocused) return player.pause();
    const timer = setInterval(
      () => appliedRequest.current && onPositionChange(player.currentTime),
      POSITION_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [player, isFocused, onPositionChange]);

  useEffect(() => {
    if (status === 'error') onError();
  }, [status, onError]);

  return (
    <VideoView
      player={player as ViewPlayer}
      contentFit="contain"
      playsInline
      fullscreenOptions={{ enable: true }}
      style={useStyles().video}
    />
  );
}

export function VideoPlayer({ storageKey, ...playback }: VideoPlayerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const url = useMediaUrl(storageKey);
  const [hasPlaybackError, setPlaybackError] = useState(false);

  function retryPlayback(): void {
    url.retry();
    setPlaybackError(false);
  }

  if (hasPlaybackError || (!url.data && url.status !== 'loading')) {
    const retryButton = <Button variant="text" label={t('common.retry')} onPress={retryPlayback} />;
    return (
      <Notice
        tone="warning"
        icon="video-off-outline"
        text={t('knowledge.item.playbackFailed')}
        action={retryButton}
      />
    );
  }
  return (
    <View testID="knowledge-player" style={styles.stage}>
      {url.data ? <Playback url={url.data} onError={() => setPlaybackError(true)} {...playback} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // `maxHeight` leaves room for the chapters on a phone in landscape.
  stage: {
    width: '100%',
    aspectRatio: 16 / 9,
    maxHeight: '60%',
    alignSelf: 'center',
    backgroundColor: colors.stage.background,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
