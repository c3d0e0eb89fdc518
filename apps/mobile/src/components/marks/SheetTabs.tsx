import {
  BLANK_SHEET,
  getItemSheet,
  isBoardFile,
  listUsedSheets,
  type BoardItem,
  type BoardSheet,
} from '@nearhand/shared/marks';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';

const MAX_NAME_LENGTH = 24;

interface SheetTabsProps {
  items: readonly BoardItem[];
  sheet: BoardSheet;
  onSheetChange: (sheet: BoardSheet) => void;
}

function truncateName(name: string): string {
  return name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;
}

/** A chip for the blank sheet, for each file, and for each other annotated page of the open PDF. */
export function SheetTabs({ items, sheet, onSheetChange }: SheetTabsProps): ReactNode {
  const { t } = useTranslation();
  const files = items.filter(isBoardFile);
  const usedSheets = files.length > 0 ? listUsedSheets(items) : [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.content}
    >
      <Chip
        icon="draw"
        label={t('marks.board.blank')}
        selected={sheet.fileId === null}
        onPress={() => onSheetChange(BLANK_SHEET)}
      />
      {files.map((file) => {
        const isSelected = file.id === sheet.fileId;
        const fileSheets = usedSheets.filter(({ fileId }) => fileId === file.id);
        const otherPages = isSelected ? fileSheets.filter(({ page }) => page !== sheet.page) : [];
        return (
          <Fragment key={file.id}>
            <Chip
              icon={file.kind === 'pdf' ? 'file-pdf-box' : 'image-outline'}
              label={truncateName(file.data.name)}
              selected={isSelected}
              onPress={() => onSheetChange(fileSheets.at(-1) ?? getItemSheet(file))}
            />
            {otherPages.map((other) => (
              <Chip
                key={other.page}
                label={t('marks.pages.page', { page: other.page })}
                onPress={() => onSheetChange(other)}
              />
            ))}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
