import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { MediaContent } from './MediaContent';
import { ViewerModal } from './ViewerModal';

interface StoredMediaProps {
  storageKey: string;
  /** The accessible name, and the title of the full-screen viewer. */
  label: string;
  height?: number;
}

/** An inline photo that opens full screen, or an inline video player. */
export function StoredMedia({ storageKey, label, height = 220 }: StoredMediaProps): ReactNode {
  const styles = useStyles();
  const [isFullScreen, setFullScreen] = useState(false);
  return (
    <View testID="stored-media" style={[styles.frame, { height }]}>
      <MediaContent storageKey={storageKey} label={label} onPressPhoto={() => setFullScreen(true)} />
      {isFullScreen && (
        <ViewerModal title={label} onClose={() => setFullScreen(false)}>
          <MediaContent storageKey={storageKey} label={label} />
        </ViewerModal>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.stage.bar },
}));
