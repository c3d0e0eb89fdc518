import { isEditor } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../hooks/useMember';
import { IconButton } from '../common/IconButton';

const MAX_NAME_LENGTH = 60;

/** A pencil button, rendered only for authors and admins. `name` identifies the edited value to a screen reader. */
export function EditButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!isEditor(useMember().role)) return null;
  const label = t('knowledge.item.editNamed', { name: name.slice(0, MAX_NAME_LENGTH) });
  return <IconButton testID="edit" icon="pencil-outline" tone="neutral" label={label} onPress={onPress} />;
}
