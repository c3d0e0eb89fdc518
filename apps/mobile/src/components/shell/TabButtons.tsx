import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useTabBadges } from '../../hooks/reach/useTabBadges';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { openTab } from '../../navigation/navigation-ref';
import { TABS, type TabName } from '../../navigation/tabs';
import { makeStyles, MAX_HEADER_TEXT_SCALE, spacing, touchTarget, useTheme } from '../../theme';
import { AppText } from '../common/AppText';
import { CountBadge } from '../common/CountBadge';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const WIDTH_FOR_ALL_LABELS = 1000;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  selected: boolean;
  count: number;
}

const TabButton = memo(function TabButton({
  tab: { name, path, icon },
  selected,
  count,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const wide = useIsWideLayout();
  const fitsAllLabels = width >= WIDTH_FOR_ALL_LABELS * Math.min(textScale, MAX_HEADER_TEXT_SCALE);
  const tone = selected ? 'primary' : wide ? 'default' : 'secondary';
  const label = t(`common.tabs.${path}`);
  return (
    <Touchable
      role="tab"
      testID={`tab-${path}`}
      aria-label={count > 0 ? t('common.tabWithNews', { tab: label, waiting: count }) : label}
      aria-selected={selected}
      onPress={() => openTab(name)}
      style={wide ? [styles.wideTab, selected && styles.underlined] : styles.phoneTab}
    >
      <View>
        <Icon name={icon} size={wide ? 20 : 24} tone={tone} />
        {!wide && <CountBadge count={count} style={styles.count} />}
      </View>
      {(!wide || selected || fitsAllLabels) && (
        // Five labels must fit a phone's width, so they ignore `textScale` in that layout.
        <AppText
          tone={tone}
          bold={selected}
          size={wide ? undefined : 11}
          maxFontSizeMultiplier={wide ? MAX_HEADER_TEXT_SCALE : 1}
          numberOfLines={1}
        >
          {label}
        </AppText>
      )}
      {wide && <CountBadge count={count} />}
    </Touchable>
  );
});

/** The tab buttons of the phone's bottom bar and of the wide header. */
export function TabButtons({ current }: { current: TabName | undefined }): ReactNode {
  const styles = useStyles();
  const badges: Partial<Record<TabName, number>> = useTabBadges();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map((tab) => (
        <TabButton key={tab.name} tab={tab} selected={tab.name === current} count={badges[tab.name] ?? 0} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tabs: { flexDirection: 'row', alignSelf: 'stretch' },
  phoneTab: {
    flex: 1,
    minHeight: touchTarget.large + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  wideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: touchTarget.normal,
    paddingHorizontal: spacing.md,
  },
  underlined: { boxShadow: `inset 0 -3px 0 ${colors.primary.text}` },
  count: { position: 'absolute', top: -8, end: -8 },
}));
