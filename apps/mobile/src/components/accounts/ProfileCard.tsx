import { updateProfile } from '@nearhand/shared/accounts';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { createOrganisationSource } from '../../services/accounts/directory.api';
import { invokeOperation } from '../../services/invoke-operation';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { RoleBadge } from './RoleBadge';
import { UserFormSheet } from './UserFormSheet';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const organisation = useLive(createOrganisationSource(member.orgId)).data;
  const [isEditing, setIsEditing] = useState(false);
  const editButton = (
    <IconButton
      tonal
      testID="edit-profile"
      icon="pencil-outline"
      label={t('accounts.settings.editProfile')}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <Card testID="profile">
      <ListRow
        leading={<Avatar name={member.name} size={56} />}
        title={member.name}
        detail={member.email}
        trailing={editButton}
      />
      <Row wrap>
        <RoleBadge role={member.role} />
        <AppText variant="detail" tone="secondary">
          {[organisation?.name, ...member.skills].filter(Boolean).join(' · ')}
        </AppText>
      </Row>
      {isEditing && (
        <UserFormSheet
          title={t('accounts.settings.editProfile')}
          user={member}
          onSave={({ name, skills }) => invokeOperation(updateProfile, { name, skills })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
