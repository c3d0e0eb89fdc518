import type { Contact } from '@nearhand/shared/reach';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenThread } from '../../hooks/reach/useOpenThread';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { makeStyles, radius, spacing } from '../../theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Fab } from '../common/Fab';
import { Screen } from '../common/Screen';
import { ContactPickerSheet } from './ContactPickerSheet';
import { ThreadList } from './ThreadList';

interface MessagesLayoutProps extends PropsWithChildren {
  selectedThreadId?: string;
  testID: string;
}

/** The thread list. The wide layout shows `children`, the open conversation, beside it. */
export function MessagesLayout({ selectedThreadId, testID, children }: MessagesLayoutProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const wide = useIsWideLayout();
  const openThread = useOpenThread();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const newMessageProps = {
    icon: 'message-plus-outline',
    label: t('reach.messages.new'),
    disabled: openThread.busy,
    onPress: () => setIsPickerOpen(true),
  } as const;

  async function handlePick({ id }: Contact): Promise<void> {
    setIsPickerOpen(false);
    await openThread.run(id);
  }

  const empty = (
    <EmptyState
      icon="message-outline"
      title={t('reach.messages.emptyTitle')}
      message={t('reach.messages.emptyMessage')}
    >
      <Button {...newMessageProps} />
    </EmptyState>
  );
  return (
    <Screen
      tab
      testID={testID}
      scroll={false}
      title={t('common.tabs.messages')}
      actions={wide && <Button testID="new-message" {...newMessageProps} />}
    >
      <View style={styles.panes}>
        <View style={wide ? styles.sidebar : styles.fill}>
          <ThreadList empty={empty} selectedThreadId={selectedThreadId} />
        </View>
        {wide && <View style={[styles.fill, styles.conversation]}>{children}</View>}
      </View>
      {!wide && <Fab testID="new-message" {...newMessageProps} />}
      {isPickerOpen && (
        <ContactPickerSheet
          title={t('reach.messages.new')}
          onPick={handlePick}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  sidebar: { width: '34%', minWidth: 340 },
  conversation: {
    marginEnd: spacing.xxl,
    marginTop: spacing.xs,
    marginBottom: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
}));
