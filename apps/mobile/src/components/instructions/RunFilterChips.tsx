import { describeScope, RUN_STATES, type RunFilter } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUsers } from '../../hooks/accounts/useUsers';
import { useAsset } from '../../hooks/assets/useAsset';
import { useInstructionSearch } from '../../hooks/instructions/useInstructionSearch';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useLive } from '../../hooks/useLive';
import { createInstructionSource } from '../../services/instructions/instructions.api';
import { createColleagueSource } from '../../services/reach/contacts.api';
import { spacing } from '../../theme';
import { AssetPicker } from '../assets/AssetPicker';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { ChipStrip } from '../common/ChipStrip';
import { SearchPickerSheet } from './SearchPickerSheet';

interface PickerProps {
  onSelect: (item: { id: string }) => void;
  onClose: () => void;
}

function InstructionPicker(picker: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <SearchPickerSheet
      {...picker}
      title={t('instructions.choose')}
      icon="clipboard-list-outline"
      query={query}
      results={useInstructionSearch(query, 'publishedOrArchived')}
      describeItem={(instruction) => ({ title: instruction.title, detail: describeScope(t, instruction) })}
      onQueryChange={setQuery}
    />
  );
}

/** Includes removed users, because their runs stay on record. */
function PersonPicker(picker: PickerProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <SearchPickerSheet
      {...picker}
      title={t('instructions.record.technician')}
      icon="account-outline"
      query={query}
      results={useUsers({ search: query, includeRemoved: true })}
      describeItem={({ name, role }) => ({ title: name, detail: t(`common.roles.${role}`) })}
      onQueryChange={setQuery}
    />
  );
}

type ReferenceField = 'assetId' | 'instructionId' | 'technicianId';

export function RunFilterChips({
  filter,
  onChange,
}: {
  filter: RunFilter;
  onChange: (filter: RunFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [pickerField, setPickerField] = useState<ReferenceField | null>(null);
  const asset = useAsset(filter.assetId).data;
  const instruction = useLive(
    filter.instructionId ? createInstructionSource(filter.instructionId) : null,
  ).data;
  const technician = useLive(filter.technicianId ? createColleagueSource(filter.technicianId) : null).data;

  const picker: PickerProps = {
    onSelect({ id }) {
      if (pickerField) onChange({ ...filter, [pickerField]: id });
      setPickerField(null);
    },
    onClose: () => setPickerField(null),
  };

  function renderReferenceChip(field: ReferenceField, label: string): ReactNode {
    const isSet = filter[field] !== undefined;
    return (
      <Chip
        testID={`filter-${field}`}
        selected={isSet}
        iconAfter={isSet ? 'close' : 'chevron-down'}
        label={label}
        onPress={() => (isSet ? onChange({ ...filter, [field]: undefined }) : setPickerField(field))}
      />
    );
  }

  return (
    <View style={isWide && styles.wideFilters}>
      <ChipGroup
        scroll
        label={t('instructions.record.state')}
        options={[
          { value: undefined, label: t('common.all') },
          ...RUN_STATES.map((state) => ({ value: state, label: t(`instructions.runState.${state}`) })),
        ]}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <ChipStrip>
        {renderReferenceChip('assetId', asset?.tag ?? t('instructions.record.asset'))}
        {renderReferenceChip('instructionId', instruction?.title ?? t('instructions.record.instruction'))}
        {renderReferenceChip('technicianId', technician?.name ?? t('instructions.record.technician'))}
        <Chip
          testID="filter-outOfRange"
          icon="alert"
          selected={filter.outOfRange === true}
          label={t('instructions.record.outOfRange')}
          onPress={() => onChange({ ...filter, outOfRange: filter.outOfRange ? undefined : true })}
        />
      </ChipStrip>
      <AssetPicker {...picker} visible={pickerField === 'assetId'} />
      {pickerField === 'instructionId' && <InstructionPicker {...picker} />}
      {pickerField === 'technicianId' && <PersonPicker {...picker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  wideFilters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
});
