import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, spacing, touchTarget } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Row';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  /** Flex weight of the column. Defaults to 1. */
  flex?: number;
  /** A string result is rendered as text, bold in the first column. */
  renderCell: (item: Item) => ReactNode;
}

export function TableHeader<Item>({ columns }: { columns: Column<Item>[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map(({ title, flex = 1 }) => (
        <AppText key={title} variant="label" tone="secondary" style={{ flex }}>
          {title}
        </AppText>
      ))}
    </View>
  );
}

interface TableRowProps<Item> {
  columns: Column<Item>[];
  item: Item;
  last: boolean;
  onPress?: () => unknown;
  testID?: string;
}

export function TableRow<Item>({ columns, item, last, onPress, testID }: TableRowProps<Item>): ReactNode {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  const Frame = onPress ? Touchable : View;
  const pressProps = onPress && {
    onPress,
    onHoverIn: () => setIsHovered(true),
    onHoverOut: () => setIsHovered(false),
  };
  return (
    <Frame
      {...pressProps}
      testID={testID}
      style={[styles.row, last && styles.last, isHovered && styles.hovered]}
    >
      {columns.map(({ title, flex = 1, renderCell }, index) => {
        const content = renderCell(item);
        return (
          <Row key={title} wrap style={{ flex }}>
            {typeof content === 'string' ? (
              <AppText bold={index === 0} numberOfLines={2}>
                {content}
              </AppText>
            ) : (
              content
            )}
          </Row>
        );
      })}
    </Frame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: touchTarget.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  hovered: { backgroundColor: colors.primary.tint },
  header: { minHeight: 44, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomWidth: 0, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
