import { describeVersion, type Instruction } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';

export function InstructionRow({
  instruction,
  onPress,
}: {
  instruction: Instruction;
  onPress: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      testID="instruction-row"
      icon="clipboard-list-outline"
      title={instruction.title}
      detail={describeVersion(t, instruction)}
      onPress={onPress}
    />
  );
}
