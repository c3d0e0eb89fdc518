import { zodResolver } from '@hookform/resolvers/zod';
import { nameSchema, roleSchema, skillsTextSchema } from '@nearhand/shared/accounts';
import type { User } from '@nearhand/shared/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { showToast } from '../../services/toast';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { FormField } from '../common/FormField';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { RoleField } from './RoleField';
import { SkillsField } from './UserFields';

const formSchema = z.object({ name: nameSchema, skills: skillsTextSchema, role: roleSchema });

interface UserFormSheetProps extends PropsWithChildren {
  title: string;
  user: User;
  canEditRole?: boolean;
  onSave: (values: z.output<typeof formSchema>) => Promise<void>;
  onClose: () => void;
}

export function UserFormSheet({
  title,
  user,
  canEditRole,
  onSave,
  onClose,
  children,
}: UserFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: user.name, skills: user.skills.join(', '), role: user.role },
  });
  const save = useAction(
    handleSubmit(async (values) => {
      await onSave(values);
      onClose();
      showToast('success', t('accounts.saved'));
    }),
  );

  return (
    <Sheet
      visible
      title={title}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button grow testID="save-user" label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      <ListRow leading={<Avatar name={user.name} />} title={user.name} detail={user.email} />
      <FormField testID="user-name" control={control} name="name" label={t('accounts.name')} />
      {canEditRole && (
        <Controller
          control={control}
          name="role"
          render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
        />
      )}
      <SkillsField control={control} name="skills" />
      {children}
    </Sheet>
  );
}
