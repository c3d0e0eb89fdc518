import type { StepSource } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../common/ListRow';

/** Opens the document page or video chapter that a step links to. */
export function StepSourceRow({ source }: { source: StepSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const { itemId, title, page, startSec } = source;

  function describePosition(): string {
    if (startSec !== null) return t('instructions.source.time', { time: formatDuration(startSec) });
    return page === null ? t('common.tabs.knowledge') : t('instructions.source.page', { page });
  }

  return (
    <ListRow
      testID="step-source"
      icon={startSec === null ? 'book-open-variant' : 'play-box-outline'}
      title={title}
      detail={describePosition()}
      onPress={() =>
        navigation.navigate('KnowledgeItem', {
          itemId,
          ...(page !== null && { page }),
          ...(startSec !== null && { startSec }),
        })
      }
    />
  );
}
