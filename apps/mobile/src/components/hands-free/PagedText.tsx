import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { spacing, useTheme } from '../../theme';
import { Row } from '../common/Row';
import { HeadsetText } from './HeadsetText';
import { HEADSET_FONT_SIZES } from './HeadsetTheme';
import { PageCommands } from './PageCommands';

const LINE_HEIGHT_RATIO = 1.33;
const MAX_USER_SCALE = 2;

interface PagedTextProps {
  title: string;
  body: string;
}

/** Sets the title and the body with one line height, so that a page boundary never cuts through a line. */
function TextPages({ title, body, fontSize }: PagedTextProps & { fontSize: number }): ReactNode {
  const { textScale } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [requestedPageIndex, setPageIndex] = useState(0);

  const lineHeight = Math.round(fontSize * textScale * LINE_HEIGHT_RATIO);
  const linesPerPage = Math.max(1, Math.floor(viewportHeight / lineHeight));
  const pageCount = Math.max(1, Math.ceil(Math.round(textHeight / lineHeight) / linesPerPage));
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  const pageHeight = linesPerPage * lineHeight;

  return (
    <>
      <View
        style={styles.viewport}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <View style={[styles.page, { height: pageHeight }]}>
          <HeadsetText
            size={fontSize}
            style={[styles.overflowing, { lineHeight, top: -pageIndex * pageHeight }]}
            onLayout={({ nativeEvent }) => setTextHeight(nativeEvent.layout.height)}
          >
            <Text style={styles.inlineTitle}>{title}</Text>
            {body && `\n${body}`}
          </HeadsetText>
        </View>
      </View>
      {pageCount > 1 && (
        <Row>
          <PageCommands pageIndex={pageIndex} pageCount={pageCount} onPageChange={setPageIndex} />
        </Row>
      )}
    </>
  );
}

/** Shows a large title above the body if both fit, and otherwise pages of text. */
export function PagedText({ title, body }: PagedTextProps): ReactNode {
  const [{ textScale: preferredScale }] = usePreferences();
  const { fontScale } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const userScale = Math.min(MAX_USER_SCALE, preferredScale * fontScale);
  const bodySize = HEADSET_FONT_SIZES.body * userScale;
  const isOverflowing = contentHeight > availableHeight;

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      {/* Stays mounted while hidden, so that its height is measured again after a resize. */}
      <View aria-hidden={isOverflowing} style={[styles.unpaged, isOverflowing && styles.hidden]}>
        <View
          style={styles.paragraphs}
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          <HeadsetText variant="title" size={HEADSET_FONT_SIZES.title * userScale}>
            {title}
          </HeadsetText>
          {body ? <HeadsetText size={bodySize}>{body}</HeadsetText> : null}
        </View>
      </View>
      {isOverflowing && <TextPages title={title} body={body} fontSize={bodySize} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.xs },
  unpaged: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  // An absolute position removes the height constraint that Yoga applies when it measures text.
  paragraphs: { position: 'absolute', width: '100%', gap: spacing.sm },
  hidden: { opacity: 0 },
  viewport: { flex: 1 },
  page: { position: 'absolute', width: '100%', overflow: 'hidden' },
  overflowing: { position: 'absolute', width: '100%' },
  inlineTitle: { fontWeight: '700' },
});
