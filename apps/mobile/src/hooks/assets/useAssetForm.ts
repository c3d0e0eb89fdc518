import { zodResolver } from '@hookform/resolvers/zod';
import {
  assetFormSchema,
  createAsset,
  toFormValues,
  updateAsset,
  type Asset,
  type AssetFields,
  type AssetFormValues,
} from '@nearhand/shared/assets';
import { useState } from 'react';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { toAppError } from '../../services/errors';
import { generateId } from '../../services/ids';
import { invokeOperation } from '../../services/invoke-operation';
import { useAction, type Action } from '../useAction';

export type AssetFormControl = Control<AssetFormValues, unknown, AssetFields>;

interface AssetForm {
  form: UseFormReturn<AssetFormValues, unknown, AssetFields>;
  submit: Action<[]>;
  /** Another user saved the asset after this form opened. Fields that are not dirty show the new values. */
  hasRemoteChanges: boolean;
}

/** Edits `source` if it is a stored asset. Otherwise `source` holds the initial values of a new one. */
export function useAssetForm(source: Asset | AssetFields, onSaved: (assetId: string) => void): AssetForm {
  const existing = 'id' in source ? source : null;
  const [assetId] = useState(() => existing?.id ?? generateId());
  const [initialRevision] = useState(existing?.revision);
  const form = useForm({
    resolver: zodResolver(assetFormSchema),
    values: toFormValues(source),
    resetOptions: { keepDirtyValues: true },
  });

  async function saveAsset(fields: AssetFields): Promise<void> {
    try {
      if (existing) await invokeOperation(updateAsset, { assetId, fields, revision: existing.revision });
      else await invokeOperation(createAsset, { assetId, fields });
      onSaved(assetId);
    } catch (error) {
      if (toAppError(error).kind === 'already-exists') {
        form.setError('tag', { message: 'assets.invalid.tagTaken' }, { shouldFocus: true });
      }
      throw error;
    }
  }

  const submit = useAction(() => form.handleSubmit(saveAsset)());
  return { form, submit, hasRemoteChanges: existing?.revision !== initialRevision && !submit.busy };
}
