import type { Contact } from '@nearhand/shared/reach';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useContacts } from '../../hooks/reach/useContacts';
import { useDebounced } from '../../hooks/useDebounced';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { ContactRow } from './ContactRow';

interface ContactPickerSheetProps {
  title: string;
  excludedIds?: readonly string[];
  onPick: (contact: Contact) => unknown;
  onClose: () => void;
}

/** Subscribes to the directory while mounted, so mount it only while it is open. */
export function ContactPickerSheet({
  title,
  excludedIds = [],
  onPick,
  onClose,
}: ContactPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const contacts = useContacts({ search: useDebounced(search), allRoles: true });
  return (
    <Sheet visible scroll={false} testID="contact-picker" title={title} onClose={onClose}>
      <SearchField label={t('reach.contacts.search')} value={search} onChangeText={setSearch} />
      <FlatList
        data={contacts.data?.filter(({ id }) => !excludedIds.includes(id))}
        keyboardShouldPersistTaps="handled"
        onEndReached={contacts.loadMore}
        onEndReachedThreshold={0.3}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AsyncContent live={contacts}>
            {() => <AppText tone="secondary">{t('common.noMatches')}</AppText>}
          </AsyncContent>
        }
        renderItem={({ item }) => (
          <ContactRow testID={`pick-contact-${item.id}`} contact={item} onPress={() => onPick(item)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.lg } });
