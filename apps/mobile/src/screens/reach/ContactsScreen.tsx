import type { Contact } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { RecordList } from '../../components/common/RecordList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CallRequestSheet } from '../../components/reach/CallRequestSheet';
import { ContactRow } from '../../components/reach/ContactRow';
import { SubjectBanner } from '../../components/reach/SubjectBanner';
import { useConnection } from '../../hooks/offline/useConnection';
import { useCallActions } from '../../hooks/reach/useCallActions';
import { useCallSubject } from '../../hooks/reach/useCallSubject';
import { useContacts } from '../../hooks/reach/useContacts';
import { useDialer } from '../../hooks/reach/useDialer';
import { useOpenThread } from '../../hooks/reach/useOpenThread';
import { useAction } from '../../hooks/useAction';
import { useDebounced } from '../../hooks/useDebounced';
import { useTextWidth } from '../../hooks/useTextWidth';
import { useParams } from '../../navigation/useParams';

/** Below this `useTextWidth`, a row omits its call button. Pressing the row also calls. */
const CALL_BUTTON_MIN_TEXT_WIDTH = 360;
const SKILL_PREFIX = 'skill:';
type ContactFilter = 'experts' | 'everyone' | `${typeof SKILL_PREFIX}${string}`;

export function ContactsScreen(): ReactNode {
  const { t } = useTranslation();
  const showsCallButton = useTextWidth() >= CALL_BUTTON_MIN_TEXT_WIDTH;
  const { online } = useConnection();
  const { subject, assetType, loading } = useCallSubject(useParams<'Contacts'>());
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ContactFilter>('experts');
  const contacts = useContacts({
    assetType,
    search: useDebounced(search),
    skill: filter.startsWith(SKILL_PREFIX) ? filter.slice(SKILL_PREFIX.length) : undefined,
    allRoles: filter === 'everyone',
  });
  const { availableExperts, skills } = contacts;
  const dialer = useDialer();
  const openThread = useOpenThread();
  const { placeCall } = useCallActions();
  const ringFirstAvailable = useAction(() => placeCall({ callees: availableExperts, subject }));
  const isUnfiltered = filter === 'experts' && search === '';

  function renderAvailability(): ReactNode {
    if (!online) return <Notice tone="warning" icon="cloud-off-outline" text={t('reach.contacts.offline')} />;
    if (loading || !contacts.data?.length) return null;
    if (availableExperts.length > 0) {
      return (
        <Button
          large
          testID="ring-first-available"
          icon="account-multiple-outline"
          label={t('reach.contacts.ringFirstAvailable', { total: availableExperts.length })}
          busy={ringFirstAvailable.busy}
          onPress={ringFirstAvailable.run}
        />
      );
    }
    return (
      isUnfiltered && (
        <Notice tone="neutral" icon="email-outline" text={t('reach.contacts.nobodyAvailable')} />
      )
    );
  }

  function renderContact(contact: Contact): ReactNode {
    const { id, user } = contact;
    const dialContact = (): unknown => dialer.dial.run({ ...contact, subject });
    return (
      <Row gap="xs">
        <ContactRow
          testID="contact-call"
          contact={contact}
          offlineHint={t('reach.contacts.getsEmail')}
          onPress={dialContact}
        />
        <IconButton
          testID="contact-message"
          icon="message-outline"
          tone="primary"
          label={t('reach.messageName', { name: user.name })}
          onPress={() => openThread.run(id)}
        />
        {showsCallButton && (
          <IconButton
            tonal
            icon="video-outline"
            label={t('reach.callName', { name: user.name })}
            onPress={dialContact}
          />
        )}
      </Row>
    );
  }

  const header = (
    <>
      <SubjectBanner label={t('reach.subject.preview')} subject={subject} />
      {renderAvailability()}
      <SearchField
        testID="contact-search"
        label={t('reach.contacts.search')}
        value={search}
        onChangeText={setSearch}
      />
      {search === '' && (
        <ChipGroup<ContactFilter>
          scroll
          label={t('reach.contacts.filter')}
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'experts', label: t('reach.contacts.experts') },
            { value: 'everyone', label: t('reach.contacts.everyone') },
            ...skills.map((skill) => ({ value: `${SKILL_PREFIX}${skill}` as const, label: skill })),
          ]}
        />
      )}
    </>
  );
  const empty = isUnfiltered ? (
    <EmptyState
      icon="account-search-outline"
      title={t('reach.contacts.emptyTitle')}
      message={t('reach.contacts.emptyMessage')}
    >
      <Button
        variant="tonal"
        label={t('reach.contacts.showEveryone')}
        onPress={() => setFilter('everyone')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="account-search-outline"
      tone="neutral"
      title={t('common.noMatches')}
      message={t('reach.contacts.noMatches')}
    />
  );

  return (
    <Screen testID="contacts-screen" scroll={false} maxWidth={880} title={t('reach.contacts.title')}>
      <RecordList
        list={loading ? { status: 'loading', retry: contacts.retry } : contacts}
        header={header}
        empty={empty}
        renderCard={renderContact}
        getItemTestID={({ id }) => `contact-${id}`}
      />
      <CallRequestSheet dialer={dialer} />
    </Screen>
  );
}
