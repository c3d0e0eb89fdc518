import type { Step, StepMedia } from '@nearhand/shared/instructions';
import { listUsedSheets, type BoardSheet } from '@nearhand/shared/marks';
import type { Capture } from '@nearhand/shared/offline';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { makeStyles, spacing } from '../../theme';
import { ModelViewer } from '../assets/ModelViewer';
import { BoardSheetView } from '../marks/BoardSheetView';
import type { ViewPlayer } from '../offline/VideoPlayback';
import { CommandButton } from './CommandButton';
import { HeadsetContent } from './HeadsetContent';
import { HeadsetMessage } from './HeadsetMessage';
import { MediaFrame } from './MediaFrame';

type Visual = StepMedia | { kind: 'board'; sheet: BoardSheet };

/** Muted, so that speech in the video cannot trigger a command. */
function LoopingVideo({ uri }: { uri: string }): ReactNode {
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  useEffect(() => player.play(), [player]);
  return (
    <VideoView player={player as ViewPlayer} nativeControls={false} playsInline style={useStyles().video} />
  );
}

function StoredVisual({
  kind,
  storageKey,
  label,
}: {
  kind: 'photo' | 'video';
  storageKey: string;
  label: string;
}): ReactNode {
  return (
    <HeadsetContent live={useMediaUrl(storageKey)}>
      {(uri) =>
        kind === 'video' ? (
          <LoopingVideo uri={uri} />
        ) : (
          <Image
            testID="step-photo"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        )
      }
    </HeadsetContent>
  );
}

function VisualContent({ step, visual }: { step: Step; visual: Visual }): ReactNode {
  const { t } = useTranslation();
  switch (visual.kind) {
    case 'board':
      return <BoardSheetView items={step.board} sheet={visual.sheet} />;
    case 'link':
      return (
        <HeadsetMessage
          icon="open-in-new"
          title={new URL(visual.url).hostname}
          message={t('handsFree.runner.linkHint')}
        />
      );
    case 'model':
      return <ModelViewer storageKey={visual.storageKey} />;
    default:
      return <StoredVisual kind={visual.kind} storageKey={visual.storageKey} label={step.title} />;
  }
}

/** One at a time: the user's captures (newest first), the step's media, then its whiteboard sheets. */
export function StepVisuals({ step, captures }: { step: Step; captures: Capture[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const visuals: Visual[] = [
    ...captures.map(({ type, storageKey }) => ({ kind: type, storageKey })).reverse(),
    ...step.media,
    ...listUsedSheets(step.board).map((sheet) => ({ kind: 'board' as const, sheet })),
  ];
  const visual = visuals[index];
  if (!visual) return null;
  return (
    <MediaFrame>
      <VisualContent key={index} step={step} visual={visual} />
      {visuals.length > 1 && (
        <CommandButton
          compact
          label={t('handsFree.commands.changePicture')}
          onPress={() => setIndex((index + 1) % visuals.length)}
          style={styles.changeButton}
        />
      )}
    </MediaFrame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  video: { width: '100%', height: '100%' },
  changeButton: {
    position: 'absolute',
    end: spacing.sm,
    bottom: spacing.sm,
    backgroundColor: colors.stage.background,
  },
}));
