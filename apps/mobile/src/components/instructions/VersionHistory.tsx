import { describeVersion, joinLabels } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { usePaged } from '../../hooks/usePaged';
import { createVersionsSource } from '../../services/instructions/instructions.api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

const VERSION_PAGE_SIZE = 3;

export function VersionHistory({ instructionId }: { instructionId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orgId } = useMember();
  const { formatDateTime } = useFormatters();
  const versions = usePaged(
    (limit) => createVersionsSource(orgId, { instructionId, published: true, limit }),
    VERSION_PAGE_SIZE,
  );
  const oldestLoaded = versions.data?.at(-1);
  if (!oldestLoaded) return null;

  return (
    <Card title={t('instructions.detail.versions')}>
      {versions.data?.map((version) => (
        <ListRow
          key={version.id}
          testID={`version-${version.version}`}
          icon="compare"
          title={describeVersion(t, version)}
          detail={joinLabels(
            version.publishedByName,
            version.publishedAt !== null && formatDateTime(version.publishedAt),
          )}
          onPress={() =>
            navigation.navigate('InstructionChanges', { instructionId, version: version.version })
          }
        />
      ))}
      {oldestLoaded.version > 1 && (
        <Button variant="text" label={t('instructions.detail.olderVersions')} onPress={versions.loadMore} />
      )}
    </Card>
  );
}
