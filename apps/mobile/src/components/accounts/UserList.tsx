import { ROLES, type Role, type User } from '@nearhand/shared/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUsers } from '../../hooks/accounts/useUsers';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ChipGroup } from '../common/ChipGroup';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { RecordList } from '../common/RecordList';
import { SearchField } from '../common/SearchField';
import { EditUserSheet } from './EditUserSheet';
import { RoleBadge } from './RoleBadge';

function UserCard({ user }: { user: User }): ReactNode {
  return (
    <>
      <ListRow
        leading={<Avatar name={user.name} />}
        title={user.name}
        detail={user.skills.join(' · ')}
        trailing={<RoleBadge role={user.role} />}
      />
      <AppText variant="detail" tone="secondary">
        {user.email}
      </AppText>
    </>
  );
}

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
    </>
  );

  return (
    <>
      <RecordList
        list={users}
        header={filters}
        getItemTestID={() => 'user-row'}
        onPress={setSelectedUser}
        renderCard={(user) => <UserCard user={user} />}
        columns={[
          { title: t('accounts.name'), flex: 2, renderCell: (user) => user.name },
          { title: t('accounts.email'), flex: 3, renderCell: (user) => user.email },
          { title: t('accounts.skills'), flex: 2, renderCell: (user) => user.skills.join(', ') },
          { title: t('accounts.role'), renderCell: (user) => <RoleBadge role={user.role} /> },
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
