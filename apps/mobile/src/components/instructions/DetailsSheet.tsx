import { zodResolver } from '@hookform/resolvers/zod';
import { instructionDetailsSchema, type InstructionDetails } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAssetCatalog } from '../../hooks/assets/useAssetCatalog';
import { useAction } from '../../hooks/useAction';
import { AssetPicker } from '../assets/AssetPicker';
import { Button } from '../common/Button';
import { ChipGroup } from '../common/ChipGroup';
import { Field } from '../common/Field';
import { FormField } from '../common/FormField';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const SCOPE_KINDS = ['any', 'type', 'asset'] as const;
type ScopeKind = (typeof SCOPE_KINDS)[number];
const MAX_TYPE_SUGGESTIONS = 20;

export const EMPTY_DETAILS: InstructionDetails = {
  title: '',
  assetId: null,
  assetTag: null,
  assetType: null,
};

interface DetailsSheetProps {
  title: string;
  submitLabel: string;
  details: InstructionDetails;
  /** The sheet closes once this resolves. A rejection shows a toast and keeps the form. */
  onSubmit: (details: InstructionDetails) => unknown;
  onClose: () => void;
}

function getScopeKind({ assetId, assetType }: InstructionDetails): ScopeKind {
  if (assetId !== null) return 'asset';
  return assetType === null ? 'any' : 'type';
}

/** The form for an instruction's name and the assets that it applies to. */
export function DetailsSheet({
  title,
  submitLabel,
  details,
  onSubmit,
  onClose,
}: DetailsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { types } = useAssetCatalog();
  const [isPickingAsset, setIsPickingAsset] = useState(false);
  const form = useForm({ resolver: zodResolver(instructionDetailsSchema), defaultValues: details });
  const values = form.watch();
  const scopeKind = getScopeKind(values);
  const submit = useAction(() =>
    form.handleSubmit(async (validDetails) => {
      await onSubmit(validDetails);
      onClose();
    })(),
  );

  function setScope(scope: Partial<InstructionDetails>): void {
    for (const name of ['assetId', 'assetTag', 'assetType'] as const) {
      form.setValue(name, scope[name] ?? null, { shouldDirty: true });
    }
  }

  function handleScopeKindChange(kind: ScopeKind): void {
    if (kind === 'asset') setIsPickingAsset(true);
    else setScope(kind === 'type' ? { assetType: values.assetType ?? '' } : {});
  }

  return (
    <Sheet
      visible
      dialog
      title={title}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button grow testID="save-details" label={submitLabel} busy={submit.busy} onPress={submit.run} />
      }
    >
      <FormField
        testID="instruction-title"
        control={form.control}
        name="title"
        label={t('instructions.details.name')}
        enterKeyHint="done"
      />
      <Field label={t('instructions.details.scope')}>
        <ChipGroup
          label={t('instructions.details.scope')}
          options={SCOPE_KINDS.map((kind) => ({ value: kind, label: t(`instructions.scope.${kind}`) }))}
          value={scopeKind}
          onChange={handleScopeKindChange}
        />
      </Field>
      {scopeKind === 'type' && (
        <>
          <FormField
            testID="instruction-asset-type"
            control={form.control}
            name="assetType"
            label={t('instructions.details.assetType')}
          />
          <ChipGroup
            label={t('instructions.details.assetType')}
            options={types.slice(0, MAX_TYPE_SUGGESTIONS).map(({ name }) => ({ value: name, label: name }))}
            value={values.assetType}
            onChange={(assetType) => setScope({ assetType })}
          />
        </>
      )}
      {scopeKind === 'asset' && (
        <ListRow
          icon="engine-outline"
          title={values.assetTag ?? t('instructions.scope.asset')}
          onPress={() => setIsPickingAsset(true)}
        />
      )}
      <AssetPicker
        visible={isPickingAsset}
        onSelect={(asset) => setScope({ assetId: asset.id, assetTag: asset.tag })}
        onClose={() => setIsPickingAsset(false)}
      />
    </Sheet>
  );
}
