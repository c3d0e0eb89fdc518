import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextWidth } from '../../hooks/useTextWidth';
import { FULL_ROW_MIN_TEXT_WIDTH, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';

interface PersonRowProps extends PropsWithChildren {
  name: string;
  /** Secondary lines below `children`. Empty strings are skipped. */
  details?: string[];
  /** Rendered beside the name, or below it when the name is long. */
  trailing?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

/** The layout shared by contacts, calls, requests, threads and members. */
export function PersonRow({
  name,
  details = [],
  trailing,
  onPress,
  testID,
  children,
}: PersonRowProps): ReactNode {
  const Container = onPress ? Touchable : View;
  const showsAvatar = useTextWidth() >= FULL_ROW_MIN_TEXT_WIDTH;
  return (
    <Container {...(onPress && { onPress })} testID={testID} style={styles.container}>
      {showsAvatar && <Avatar name={name} />}
      <View style={styles.body}>
        <Row wrap spaceBetween gap="xs">
          <AppText variant="title" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
          {trailing}
        </Row>
        {children}
        {details.map((detail, index) =>
          detail ? (
            <AppText key={index} variant="detail" tone="secondary" numberOfLines={3}>
              {detail}
            </AppText>
          ) : null,
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.normal,
  },
  body: { flex: 1, gap: 2 },
  name: { flexShrink: 1 },
});
