import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { Card } from '../common/Card';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';

interface PromptCardProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  testID: string;
}

/** A non-modal question over the video. Its children are the answer buttons. */
export function PromptCard({ icon, title, message, testID, children }: PromptCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card testID={testID} style={styles.card}>
      <View role="alert" aria-live="assertive">
        <ListRow icon={icon} title={title} detail={message} />
      </View>
      <Row wrap>{children}</Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { width: '100%', maxWidth: 420, gap: spacing.md, boxShadow: `0 4px 16px ${colors.backdrop}` },
}));
