import type { StepMedia } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showError } from '../../services/toast';
import { ModelViewer } from '../assets/ModelViewer';
import { ListRow } from '../common/ListRow';
import { StoredMedia } from '../offline/StoredMedia';

interface StepMediaItemProps {
  media: StepMedia;
  stepTitle: string;
  height?: number;
}

export function StepMediaItem({ media, stepTitle, height }: StepMediaItemProps): ReactNode {
  const { t } = useTranslation();
  if (media.kind === 'link') {
    return (
      <ListRow
        icon="open-in-new"
        title={t('instructions.media.openLink')}
        detail={new URL(media.url).hostname}
        onPress={() => Linking.openURL(media.url).catch(showError)}
      />
    );
  }
  if (media.kind === 'model') return <ModelViewer storageKey={media.storageKey} />;
  return (
    <StoredMedia
      storageKey={media.storageKey}
      label={`${t(`instructions.media.${media.kind}`)}: ${stepTitle}`}
      height={height}
    />
  );
}
