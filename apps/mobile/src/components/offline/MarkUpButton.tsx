import type { Capture, CaptureContext } from '@nearhand/shared/offline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCapture } from '../../hooks/offline/useCapture';
import { useMediaUrl } from '../../hooks/offline/useMediaUrl';
import { useTheme } from '../../theme';
import { IconButton } from '../common/IconButton';
import { PhotoMarkup } from '../marks/PhotoMarkup';

/** Saves a marked-up copy of `photo` as a new capture in `context`. The original is unchanged. */
export function MarkUpButton({ photo, context }: { photo: Capture; context: CaptureContext }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { addCapture } = useCapture();
  const uri = useMediaUrl(photo.storageKey).data;
  // Keeps the editor mounted while `uri` is resolved again after the photo's upload.
  const [openedUri, setOpenedUri] = useState<string>();
  return (
    <>
      <IconButton
        testID="mark-up-photo"
        icon="draw"
        color={colors.stage.text}
        label={t('marks.photo.title')}
        disabled={!uri}
        onPress={() => setOpenedUri(uri)}
      />
      {openedUri !== undefined && (
        <PhotoMarkup
          uri={uri ?? openedUri}
          onSave={(file) => addCapture(file, context)}
          onClose={() => setOpenedUri(undefined)}
        />
      )}
    </>
  );
}
