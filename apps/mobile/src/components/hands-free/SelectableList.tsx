import { MAX_SELECTABLE_ITEMS } from '@nearhand/shared/hands-free';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsLandscape } from '../../hooks/hands-free/useIsLandscape';
import { spacing, touchTarget, useTheme } from '../../theme';
import type { TextTone } from '../common/AppText';
import { Row } from '../common/Row';
import { CommandButton } from './CommandButton';
import { HeadsetText } from './HeadsetText';
import { PageCommands } from './PageCommands';

const ROW_HEIGHT = 64;

export interface SelectableItem {
  id: string;
  title: string;
  detail: string;
  detailTone?: TextTone;
  onSelect: () => unknown;
}

interface SelectableListProps {
  items: SelectableItem[];
  /** Called when the last loaded page is shown. */
  onEndReached?: () => void;
}

/** Rows are selected by position ("Select 2"), because a recognizer may not know a name or a tag. */
export function SelectableList({ items, onEndReached }: SelectableListProps): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const isLandscape = useIsLandscape();
  const [height, setHeight] = useState(0);
  const [requestedPageIndex, setPageIndex] = useState(0);

  const rowHeight = Math.max(touchTarget.normal + spacing.xs, ROW_HEIGHT * textScale);
  const rowsPerPage = Math.min(MAX_SELECTABLE_ITEMS, Math.max(1, Math.floor(height / rowHeight)));
  const pageCount = Math.max(1, Math.ceil(items.length / rowsPerPage));
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const visibleItems = items.slice(pageIndex * rowsPerPage, (pageIndex + 1) * rowsPerPage);

  function handlePageChange(nextPageIndex: number): void {
    setPageIndex(nextPageIndex);
    if (nextPageIndex === pageCount - 1) onEndReached?.();
  }

  return (
    <View
      style={[styles.list, isLandscape && styles.horizontal]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={styles.fill}>
        {visibleItems.map(({ id, title, detail, detailTone, onSelect }, index) => (
          <Row key={id} gap="lg" style={{ height: rowHeight }}>
            <CommandButton
              compact
              label={t('handsFree.commands.select', { position: index + 1 })}
              onPress={onSelect}
            />
            <View style={styles.fill}>
              <HeadsetText variant="label" numberOfLines={1}>
                {title}
              </HeadsetText>
              <HeadsetText variant="detail" tone={detailTone} numberOfLines={1}>
                {detail}
              </HeadsetText>
            </View>
          </Row>
        ))}
      </View>
      {height > 0 && pageCount > 1 && (
        <View style={[styles.pageCommands, !isLandscape && styles.pageCommandsRow]}>
          <PageCommands pageIndex={pageIndex} pageCount={pageCount} onPageChange={handlePageChange} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md },
  horizontal: { flexDirection: 'row' },
  fill: { flex: 1 },
  pageCommands: { justifyContent: 'center', gap: spacing.xs },
  pageCommandsRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
