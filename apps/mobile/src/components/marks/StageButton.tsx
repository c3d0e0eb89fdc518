import type { ReactNode } from 'react';
import { useTheme } from '../../theme';
import { IconButton, type IconButtonProps } from '../common/IconButton';

/** An icon button for the stage, which is dark in every theme. */
export function StageButton(props: IconButtonProps): ReactNode {
  return <IconButton color={useTheme().colors.stage.text} {...props} />;
}
