import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';

export function MediaFrame({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.stage.bar,
  },
}));
