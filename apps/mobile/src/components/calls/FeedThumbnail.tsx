import { THUMBNAIL_GAP, type Tile } from '@nearhand/shared/calls';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallMedia } from '../../hooks/calls/useCallMedia';
import { useSpeakerIds } from '../../hooks/calls/useSpeakerIds';
import { makeStyles, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

/** The frame and label over a small tile. Pressing it makes that feed the main one. */
export function FeedThumbnail({ tile }: { tile: Tile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { call, state, pinFeed } = useCallMedia();
  const peer = state.peers.find(({ userId }) => userId === tile.userId);
  const feed = peer ?? state.self;
  const isSpeaking = useSpeakerIds().includes(tile.userId);
  const name = call.call.names[tile.userId] ?? '';
  const label = peer ? name : t('calls.you');

  return (
    <Touchable
      testID={`thumbnail-${tile.userId}`}
      aria-label={t(feed.microphone ? 'calls.showLarge' : 'calls.showLargeMuted', { name: label })}
      onPress={() => pinFeed(tile.userId)}
      style={[
        styles.thumbnail,
        { top: tile.y, width: tile.width, height: tile.height, borderRadius: tile.radius },
        !feed.frameSize && styles.withoutVideo,
        isSpeaking && styles.speaking,
      ]}
    >
      {!feed.frameSize && <Avatar name={name} />}
      <Row gap="xs" style={styles.caption}>
        {!feed.microphone && <Icon name="microphone-off" size={14} tone="onFill" />}
        <AppText variant="caption" tone="onFill" numberOfLines={1} style={styles.name}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  thumbnail: {
    position: 'absolute',
    end: THUMBNAIL_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.lg,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colors.stage.control,
  },
  withoutVideo: { backgroundColor: colors.stage.bar },
  speaking: { borderColor: colors.stage.success },
  caption: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.stage.scrim,
  },
  name: { flexShrink: 1 },
}));
