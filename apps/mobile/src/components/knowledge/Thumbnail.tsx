import type { KnowledgeKind } from '@nearhand/shared/knowledge';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { makeStyles, radius } from '../../theme';
import { Icon, type IconName } from '../common/Icon';

const KIND_ICONS: Record<KnowledgeKind, IconName> = {
  doc: 'file-document-outline',
  video: 'play-circle-outline',
  image: 'image-outline',
};

/** Decorative. Shows the icon of `kind` until the image has loaded, or when there is none. */
export function Thumbnail({
  storageKey,
  kind,
}: {
  storageKey: string | null;
  kind: KnowledgeKind;
}): ReactNode {
  const styles = useStyles();
  const { data: uri } = useMediaUrl(storageKey);
  return (
    <View aria-hidden style={styles.frame}>
      <Icon name={KIND_ICONS[kind]} tone="primary" size={26} />
      {uri ? <Image source={{ uri }} style={kind === 'doc' ? styles.page : StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    width: 64,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.primary.tint,
  },
  // A portrait page is cropped to its top, where its heading is.
  page: { position: 'absolute', top: 0, width: '100%', height: '180%' },
}));
