import { NAMEPLATE_FIELDS, type Asset, type AssetFields, type AssetGroup } from '@nearhand/shared/assets';
import { normalizeText } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAssetCatalog } from '../../hooks/assets/useAssetCatalog';
import { useAssetForm, type AssetFormControl } from '../../hooks/assets/useAssetForm';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FormField } from '../common/FormField';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { formStyles, SIGNED_NUMBER_KEYBOARD } from './form-layout';
import { MetricLimitFields } from './MetricLimitFields';

const MAX_SUGGESTIONS = 3;

interface GroupFieldProps {
  control: AssetFormControl;
  name: 'site' | 'type';
  groups: AssetGroup[];
  onSelect: (name: 'site' | 'type', value: string) => void;
}

/** A text field that suggests the sites or types already in use. */
function GroupField({ control, name, groups, onSelect }: GroupFieldProps): ReactNode {
  const { t } = useTranslation();
  const value = useWatch({ control, name });
  const suggestions = groups
    .filter((group) => group.name !== value && normalizeText(group.name).includes(normalizeText(value)))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <View>
      <FormField
        testID={`asset-form-${name}`}
        control={control}
        name={name}
        label={t(`assets.fields.${name}`)}
      />
      <Row wrap style={formStyles.chips}>
        {suggestions.map((group) => (
          <Chip key={group.name} label={group.name} onPress={() => onSelect(name, group.name)} />
        ))}
      </Row>
    </View>
  );
}

interface AssetFormSheetProps {
  /** A stored asset to edit, or the initial fields of a new one. */
  source: Asset | AssetFields;
  onSaved?: (assetId: string) => void;
  onClose: () => void;
}

export function AssetFormSheet({ source, onSaved, onClose }: AssetFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sites, types } = useAssetCatalog();
  const { form, submit, hasRemoteChanges } = useAssetForm(source, (assetId) => {
    onClose();
    onSaved?.(assetId);
  });
  const { control, formState, setValue } = form;
  const selectGroup: GroupFieldProps['onSelect'] = (name, value) =>
    setValue(name, value, { shouldDirty: true });

  return (
    <Sheet
      visible
      testID="asset-form"
      title={t('id' in source ? 'assets.form.editTitle' : 'assets.form.createTitle')}
      dirty={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <Button
          grow
          testID="asset-form-save"
          label={t('common.save')}
          busy={submit.busy}
          onPress={submit.run}
        />
      }
    >
      {hasRemoteChanges && <Notice tone="warning" text={t('assets.form.remoteChanges')} />}
      <FormField
        testID="asset-form-tag"
        control={control}
        name="tag"
        label={t('assets.fields.tag')}
        hint={t('assets.form.tagHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField testID="asset-form-name" control={control} name="name" label={t('assets.fields.name')} />
      <GroupField control={control} name="type" groups={types} onSelect={selectGroup} />
      <GroupField control={control} name="site" groups={sites} onSelect={selectGroup} />
      <Row style={formStyles.row}>
        <FormField
          control={control}
          name="location.lat"
          label={t('assets.fields.latitude')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          style={formStyles.column}
        />
        <FormField
          control={control}
          name="location.lng"
          label={t('assets.fields.longitude')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          style={formStyles.column}
        />
      </Row>

      <AppText variant="title" role="heading">
        {t('assets.form.nameplate')}
      </AppText>
      <Row wrap style={formStyles.row}>
        {NAMEPLATE_FIELDS.map((field) => (
          <FormField
            key={field}
            control={control}
            name={`nameplate.${field}`}
            label={t(`assets.fields.${field}`)}
            autoCorrect={false}
            style={formStyles.column}
          />
        ))}
      </Row>

      <AppText variant="title" role="heading">
        {t('assets.form.sensors')}
      </AppText>
      <FormField
        control={control}
        name="iotDeviceId"
        label={t('assets.fields.iotDeviceId')}
        hint={t('assets.form.deviceHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <MetricLimitFields control={control} asset={source} />
    </Sheet>
  );
}
