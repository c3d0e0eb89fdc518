import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMember } from '../../hooks/useMember';
import { navigationRef } from '../../navigation/navigation-ref';
import type { TabName } from '../../navigation/tabs';
import { makeStyles, MAX_HEADER_TEXT_SCALE, spacing, touchTarget } from '../../theme';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { SearchField } from '../common/SearchField';
import { Touchable } from '../common/Touchable';
import { SyncButton } from '../offline/SyncButton';
import { AlertsButton } from '../reach/AlertsButton';
import { TabButtons } from './TabButtons';

export function WideHeader({ tab }: { tab: TabName | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function search(): void {
    navigationRef.navigate('Search', { q: query.trim() });
    setQuery('');
  }

  return (
    <View role="banner" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <AppText
        maxFontSizeMultiplier={MAX_HEADER_TEXT_SCALE}
        size={19}
        bold
        tone="primary"
        style={styles.name}
      >
        {t('common.appName')}
      </AppText>
      <TabButtons current={tab} />
      <View style={styles.searchSlot}>
        <SearchField
          compact
          testID="search-everything"
          label={t('common.searchEverything')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={search}
          trailing={null}
          style={styles.search}
        />
      </View>
      <SyncButton />
      <AlertsButton />
      <Touchable
        testID="open-settings"
        aria-label={t('accounts.settings.title')}
        onPress={() => navigationRef.navigate('Settings')}
        style={styles.avatar}
      >
        <Avatar name={useMember().name} size={34} />
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors, textScale }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingStart: spacing.xl,
    paddingEnd: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  name: { marginHorizontal: spacing.xs, paddingHorizontal: spacing.xs },
  searchSlot: { flex: 1, alignItems: 'flex-end', paddingHorizontal: spacing.sm },
  search: { width: '100%', maxWidth: 260 * textScale },
  avatar: {
    width: touchTarget.normal,
    height: touchTarget.normal,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
