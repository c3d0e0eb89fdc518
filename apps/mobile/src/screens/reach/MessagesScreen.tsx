import type { Contact } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Fab } from '../../components/common/Fab';
import { Screen } from '../../components/common/Screen';
import { ContactPickerSheet } from '../../components/reach/ContactPickerSheet';
import { PushPrompt } from '../../components/reach/PushPrompt';
import { ThreadList } from '../../components/reach/ThreadList';
import { useOpenThread } from '../../hooks/reach/useOpenThread';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';

export function MessagesScreen(): ReactNode {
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
      testID="messages-screen"
      scroll={false}
      maxWidth={880}
      title={t('common.tabs.messages')}
      actions={wide && <Button testID="new-message" {...newMessageProps} />}
    >
      <ThreadList header={<PushPrompt />} empty={empty} />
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
