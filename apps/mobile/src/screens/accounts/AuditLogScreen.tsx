import { ROLES, type AuditEntry } from '@nearhand/shared/core';
import { translateMessage, type Translate } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { RecordList } from '../../components/common/RecordList';
import { Screen } from '../../components/common/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useMember } from '../../hooks/useMember';
import { usePaged } from '../../hooks/usePaged';
import { createAuditLogSource } from '../../services/accounts/directory.api';

/** Entry values that store a `Role`. They are translated when the entry is displayed. */
const ROLE_VALUE_NAMES = ['role', 'previousRole'];

function describeEntry(entry: AuditEntry, t: Translate): string {
  const values = { ...entry.values };
  for (const name of ROLE_VALUE_NAMES) {
    const role = ROLES.find((candidate) => candidate === values[name]);
    if (role) values[name] = t(`common.roles.${role}`);
  }
  return translateMessage(t, entry.messageKey, values);
}

export function AuditLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { orgId } = useMember();
  const { formatDateTime } = useFormatters();
  const entries = usePaged((limit) => createAuditLogSource(orgId, limit));
  return (
    <Screen title={t('accounts.auditLog.title')} scroll={false} maxWidth={1100}>
      <RecordList
        list={entries}
        getItemTestID={() => 'audit-entry'}
        renderCard={(entry) => (
          <>
            <ListRow
              leading={<Avatar name={entry.actorName} />}
              title={entry.actorName}
              detail={formatDateTime(entry.at)}
            />
            <AppText>{describeEntry(entry, t)}</AppText>
          </>
        )}
        columns={[
          { title: t('accounts.auditLog.actor'), renderCell: (entry) => entry.actorName },
          { title: t('accounts.auditLog.change'), flex: 3, renderCell: (entry) => describeEntry(entry, t) },
          { title: t('accounts.auditLog.time'), renderCell: (entry) => formatDateTime(entry.at) },
        ]}
        empty={
          <EmptyState
            icon="history"
            title={t('accounts.auditLog.emptyTitle')}
            message={t('accounts.auditLog.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
