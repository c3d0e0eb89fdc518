import { ROLES, type Role, type User } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsers } from '../../hooks/accounts/useUsers';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { PartialDataNotice } from '../common/PartialDataNotice';
import { RecordList } from '../common/RecordList';
import { SearchField } from '../common/SearchField';
import { PersonRow } from '../reach/PersonRow';
import { EditUserSheet } from './EditUserSheet';
import { RoleBadge } from './RoleBadge';

export function UserList(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role | null>(null);
  const [selectedUser, setSelectedUser] = useState<User | null>(null);
  const users = useUsers({ search, role });

  const filters = (
    <>
      <SearchField
        testID="user-search"
        label={t('accounts.users.search')}
        value={search}
        onChangeText={setSearch}
      />
      <ChipGroup
        scroll
        label={t('accounts.role')}
        options={[
          { value: null, label: t('common.all') },
          ...ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) })),
        ]}
        value={role}
        onChange={setRole}
      />
      {users.data && <PartialDataNotice />}
    </>
  );

  return (
    <>
      <RecordList
        list={users}
        header={filters}
        getItemTestID={() => 'user-row'}
        onPress={setSelectedUser}
        renderCard={(user) => (
          <PersonRow
            name={user.name}
            details={[user.email, user.skills.join(', ')]}
            trailing={<RoleBadge role={user.role} />}
          />
        )}
        columns={[
          { title: t('accounts.name'), flex: 2, renderCell: (user) => user.name },
          { title: t('accounts.email'), flex: 3, renderCell: (user) => user.email },
          { title: t('accounts.skills'), flex: 2, renderCell: (user) => user.skills.join(', ') },
          { title: t('accounts.role'), flex: 1.2, renderCell: (user) => <RoleBadge role={user.role} /> },
        ]}
        empty={
          <EmptyState
            icon="account-search-outline"
            title={t('common.noMatches')}
            message={t('accounts.users.noMatches')}
          />
        }
      />
      {selectedUser && <EditUserSheet user={selectedUser} onClose={() => setSelectedUser(null)} />}
    </>
  );
}
