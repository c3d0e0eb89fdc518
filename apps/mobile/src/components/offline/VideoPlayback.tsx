import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** In expo-video's web typings, `VideoView` requires a subtype of what `useVideoPlayer` is declared to return. */
export type ViewPlayer = ComponentProps<typeof VideoView>['player'];

interface VideoPlaybackProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function VideoPlayback({ uri, label, onError }: VideoPlaybackProps): ReactNode {
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return (
    <View testID="stored-video" role="group" aria-label={label} style={styles.frame}>
      <VideoView
        player={player as ViewPlayer}
        nativeControls
        fullscreenOptions={{ enable: true }}
        playsInline
        contentFit="contain"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { position: 'absolute', width: '100%', height: '100%' },
});
