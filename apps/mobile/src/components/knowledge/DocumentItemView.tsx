import type { KnowledgeItem, SourceLocation } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { PdfPageView } from '../marks/PdfPageView';
import { StoredMedia } from '../offline/StoredMedia';
import { AssetLinksCard } from './AssetLinksCard';
import { ItemDetails } from './ItemDetails';
import { ItemLayout } from './ItemLayout';
import { PageText } from './PageText';
import { Pane } from './Pane';

type DocumentSection = 'original' | 'text' | 'details';

const IMAGE_HEIGHT = 420;

/** A PDF, DOCX, text or image item. */
export function DocumentItemView({
  item,
  initialPage = 1,
}: {
  item: KnowledgeItem;
  initialPage?: number;
}): ReactNode {
  const isWide = useIsWideLayout();
  const hasOriginal = item.format === 'pdf' || item.format === 'image';
  const mainSection = hasOriginal ? 'original' : 'text';
  const otherSections: DocumentSection[] = hasOriginal ? ['text', 'details'] : ['details'];
  const [selectedSection, setSection] = useState<DocumentSection>(mainSection);
  const [page, setPage] = useState(Math.min(initialPage, item.pageCount ?? 1));
  // A wide screen always shows the main section, in its own column.
  const section = isWide && selectedSection === mainSection ? 'details' : selectedSection;

  function openLocation(location: SourceLocation): void {
    setPage(location.page ?? 1);
    setSection(mainSection);
  }

  const contents: Record<DocumentSection, ReactNode> = {
    original:
      item.format === 'pdf' ? (
        <View style={styles.fill}>
          <PdfPageView storageKey={item.storageKey} page={page} onPageChange={setPage} />
        </View>
      ) : (
        <Pane>
          <StoredMedia storageKey={item.storageKey} label={item.title} height={IMAGE_HEIGHT} />
        </Pane>
      ),
    text: <PageText item={item} page={page} onPageChange={setPage} />,
    details: (
      <Pane>
        <AssetLinksCard item={item} />
        <ItemDetails item={item} onOpenLocation={openLocation} />
      </Pane>
    ),
  };

  return (
    <ItemLayout
      viewer={isWide && contents[mainSection]}
      sectionNames={isWide ? otherSections : [mainSection, ...otherSections]}
      section={section}
      onSectionChange={setSection}
    >
      {contents[section]}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
