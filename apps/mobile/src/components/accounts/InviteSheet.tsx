import { zodResolver } from '@hookform/resolvers/zod';
import {
  inviteUsers,
  MAX_RECIPIENT_COUNT,
  parseRecipientList,
  skillsTextSchema,
  type RecipientList,
} from '@nearhand/shared/accounts';
import type { Translate } from '@nearhand/shared/i18n';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import { invokeOperation } from '../../services/invoke-operation';
import { showToast } from '../../services/toast';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FormField } from '../common/FormField';
import { Sheet } from '../common/Sheet';
import { LanguageChips } from './LanguageChips';
import { RoleField } from './RoleField';
import { SkillsField } from './UserFields';

const formSchema = inviteUsers.input
  .pick({ role: true, language: true })
  .extend({ recipientText: z.string().max(20_000), skills: skillsTextSchema });

function getRecipientError({ recipients, invalidEntries }: RecipientList, t: Translate): string | null {
  if (invalidEntries.length > 0) {
    return t('accounts.invite.invalidEntries', { entries: invalidEntries.slice(0, 5).join(', ') });
  }
  if (recipients.length === 0) return t('common.form.required');
  if (recipients.length > MAX_RECIPIENT_COUNT)
    return t('accounts.invite.tooMany', { max: MAX_RECIPIENT_COUNT });
  return null;
}

interface InviteSheetProps {
  onInvited: () => void;
  onClose: () => void;
}

export function InviteSheet({ onInvited, onClose }: InviteSheetProps): ReactNode {
  const { t } = useTranslation();
  const [{ language }] = usePreferences();
  const { control, handleSubmit, formState, watch } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { recipientText: '', role: 'technician' as const, skills: '', language },
  });
  const recipientList = parseRecipientList(watch('recipientText'));
  const recipientError = getRecipientError(recipientList, t);

  const invite = useAction(
    handleSubmit(async ({ recipientText, ...values }) => {
      if (recipientError) return;
      const { invitedCount, existingMemberEmails } = await invokeOperation(inviteUsers, {
        ...values,
        recipients: recipientList.recipients,
      });
      const emails = existingMemberEmails.join(', ');
      onInvited();
      showToast(
        invitedCount > 0 ? 'success' : 'info',
        t('accounts.invite.done', { count: invitedCount }),
        emails && t('accounts.invite.alreadyMembers', { emails }),
      );
    }),
  );

  const footer = (
    <Button
      grow
      testID="send-invitations"
      icon="send"
      label={t('accounts.invite.send')}
      busy={invite.busy}
      onPress={invite.run}
    />
  );
  return (
    <Sheet
      visible
      title={t('accounts.invite.title')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        testID="invite-recipients"
        control={control}
        name="recipientText"
        label={t('accounts.invite.recipients')}
        hint={t('accounts.invite.recipientsHint', { max: MAX_RECIPIENT_COUNT })}
        error={(formState.isSubmitted && recipientError) || undefined}
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
      <SkillsField control={control} name="skills" />
      <Field label={t('accounts.invite.language')}>
        <Controller
          control={control}
          name="language"
          render={({ field }) => <LanguageChips value={field.value} onChange={field.onChange} />}
        />
      </Field>
    </Sheet>
  );
}
