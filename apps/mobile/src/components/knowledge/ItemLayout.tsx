import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';
import { TabSwitcher } from '../common/TabSwitcher';

export type SectionName = 'chapters' | 'transcript' | 'original' | 'text' | 'details';

interface ItemLayoutProps<Name extends SectionName> extends PropsWithChildren {
  /** Stays visible: above the sections on a phone, beside them on a wide screen. */
  viewer: ReactNode;
  sectionNames: readonly Name[];
  section: Name;
  onSectionChange: (section: Name) => void;
}

/** `children` is the content of the selected section. */
export function ItemLayout<Name extends SectionName>({
  viewer,
  sectionNames,
  section,
  onSectionChange,
  children,
}: ItemLayoutProps<Name>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const getLabel = (name: SectionName): string => t(`knowledge.sections.${name}`);
  return (
    <View style={[styles.fill, isWide && styles.columns]}>
      {isWide ? <View style={styles.viewerColumn}>{viewer}</View> : viewer}
      <View style={styles.fill}>
        {sectionNames.length > 1 && (
          <TabSwitcher
            options={sectionNames.map((name) => ({ value: name, label: getLabel(name) }))}
            value={section}
            onChange={onSectionChange}
          />
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', paddingStart: spacing.xxl, paddingEnd: spacing.sm },
  viewerColumn: { flex: 1.3, paddingVertical: spacing.md },
});
