import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { Fab } from '../../components/common/Fab';
import { RecordList } from '../../components/common/RecordList';
import { Screen } from '../../components/common/Screen';
import { CallRequestSheet } from '../../components/reach/CallRequestSheet';
import { CallRow } from '../../components/reach/CallRow';
import { PushPrompt } from '../../components/reach/PushPrompt';
import { RequestRow } from '../../components/reach/RequestRow';
import { HISTORY_FILTERS, useCallHistory, type HistoryFilter } from '../../hooks/reach/useCallHistory';
import { useDialer } from '../../hooks/reach/useDialer';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useNow } from '../../hooks/useNow';

export function CallsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useIsWideLayout();
  const now = useNow();
  const dialer = useDialer();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const history = useCallHistory(filter, now);
  const newCallProps = {
    icon: 'video-plus-outline',
    label: t('reach.contacts.title'),
    onPress: () => navigation.navigate('Contacts'),
  } as const;

  const header = (
    <>
      <PushPrompt />
      <ChipGroup
        scroll
        label={t('reach.history.filter')}
        value={filter}
        onChange={setFilter}
        options={HISTORY_FILTERS.map((value) => ({ value, label: t(`reach.history.${value}.label`) }))}
      />
    </>
  );
  const empty = (
    <EmptyState
      icon="video-outline"
      title={t(`reach.history.${filter}.emptyTitle`)}
      message={t(`reach.history.${filter}.emptyMessage`)}
    >
      {filter === 'all' && <Button {...newCallProps} />}
    </EmptyState>
  );

  return (
    <Screen
      tab
      testID="calls-screen"
      scroll={false}
      maxWidth={880}
      title={t('common.tabs.calls')}
      actions={wide && <Button testID="new-call" {...newCallProps} />}
    >
      <RecordList
        list={history}
        header={header}
        empty={empty}
        getItemTestID={(item) => ('hostId' in item ? 'call-row' : 'request-row')}
        renderCard={(item) =>
          'hostId' in item ? (
            <CallRow call={item} now={now} dialer={dialer} />
          ) : (
            <RequestRow request={item} now={now} dialer={dialer} />
          )
        }
      />
      {!wide && <Fab testID="new-call" {...newCallProps} />}
      <CallRequestSheet dialer={dialer} />
    </Screen>
  );
}
