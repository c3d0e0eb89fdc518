import { isEditor } from '@nearhand/shared/core';
import { describeScope, describeVersion, joinLabels, type Instruction } from '@nearhand/shared/instructions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { Fab } from '../../components/common/Fab';
import { IconButton } from '../../components/common/IconButton';
import { RecordList } from '../../components/common/RecordList';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import type { Column } from '../../components/common/Table';
import { ContinueRunCard } from '../../components/instructions/ContinueRunCard';
import { InstructionBadges } from '../../components/instructions/InstructionBadges';
import { NewInstructionSheet } from '../../components/instructions/NewInstructionSheet';
import { useInstructionSearch } from '../../hooks/instructions/useInstructionSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';

const EDITOR_VIEWS = ['active', 'published', 'drafts', 'archived'] as const;

export function InstructionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { formatRelativeTime } = useFormatters();
  const canEdit = isEditor(useMember().role);
  const [query, setQuery] = useState('');
  const [view, setView] = useState<(typeof EDITOR_VIEWS)[number]>('active');
  const list = useInstructionSearch(query, canEdit ? view : 'published');
  const [isCreating, setIsCreating] = useState(false);

  const openNewForm = (): void => setIsCreating(true);
  const openImport = (): void => navigation.navigate('InstructionImport');

  function renderEmptyState(): ReactNode {
    if (query.trim() || view !== 'active') {
      return (
        <EmptyState
          icon="magnify"
          tone="neutral"
          title={t('common.noMatches')}
          message={t('instructions.list.noMatches')}
        />
      );
    }
    if (!canEdit)
      return (
        <EmptyState
          icon="clipboard-list-outline"
          title={t('instructions.list.emptyTitle')}
          message={t('instructions.list.askAuthor')}
        />
      );
    return (
      <EmptyState
        icon="clipboard-list-outline"
        title={t('instructions.list.emptyTitle')}
        message={t('instructions.list.emptyMessage')}
      >
        <Button icon="plus" label={t('instructions.list.createFirst')} onPress={openNewForm} />
        <Button
          variant="text"
          icon="file-import-outline"
          label={t('instructions.import.title')}
          onPress={openImport}
        />
      </EmptyState>
    );
  }

  const columns: Column<Instruction>[] = [
    { title: t('instructions.details.name'), flex: 3, renderCell: ({ title }) => title },
    {
      title: t('instructions.details.scope'),
      flex: 2,
      renderCell: (instruction) => describeScope(t, instruction),
    },
    {
      title: t('instructions.record.version'),
      flex: 2,
      renderCell: (instruction) => describeVersion(t, instruction),
    },
    {
      title: t('instructions.record.state'),
      flex: 2.5,
      renderCell: (instruction) => <InstructionBadges instruction={instruction} />,
    },
    {
      title: t('instructions.list.updated'),
      flex: 1.5,
      renderCell: ({ updatedAt }) => formatRelativeTime(updatedAt),
    },
  ];
  const runsButton = {
    testID: 'open-runs',
    icon: 'history',
    label: t('instructions.runs.title'),
    onPress: () => navigation.navigate('Runs'),
  } as const;
  const importButton = {
    testID: 'import-instruction',
    icon: 'file-import-outline',
    label: t('instructions.import.title'),
    onPress: openImport,
  } as const;
  const newButton = {
    testID: 'new-instruction',
    icon: 'plus',
    label: t('instructions.list.new'),
    onPress: openNewForm,
  } as const;
  const actions = isWide ? (
    <>
      <Button variant="tonal" {...runsButton} />
      {canEdit && <Button variant="tonal" {...importButton} />}
      {canEdit && <Button {...newButton} />}
    </>
  ) : (
    <>
      {canEdit && <IconButton tone="primary" {...importButton} />}
      <IconButton tone="primary" {...runsButton} />
    </>
  );

  return (
    <Screen
      tab
      testID="instructions-screen"
      scroll={false}
      title={t('common.tabs.instructions')}
      actions={actions}
    >
      <RecordList
        list={list}
        columns={columns}
        getItemTestID={() => 'instruction-item'}
        onPress={({ id, state }) =>
          navigation.navigate(state === 'draft' ? 'InstructionEditor' : 'InstructionDetail', {
            instructionId: id,
          })
        }
        empty={renderEmptyState()}
        header={
          <>
            <ContinueRunCard />
            <SearchField
              testID="instruction-search"
              label={t('instructions.list.search')}
              value={query}
              onChangeText={setQuery}
            />
            {canEdit && (
              <ChipGroup
                scroll
                label={t('instructions.record.state')}
                options={EDITOR_VIEWS.map((value) => ({
                  value,
                  label: t(`instructions.list.view.${value}`),
                }))}
                value={view}
                onChange={setView}
              />
            )}
          </>
        }
        renderCard={(instruction) => (
          <>
            <View>
              <AppText variant="title">{instruction.title}</AppText>
              <AppText variant="detail" tone="secondary">
                {joinLabels(describeVersion(t, instruction), describeScope(t, instruction))}
              </AppText>
            </View>
            {canEdit && (
              <Row wrap>
                <InstructionBadges instruction={instruction} />
              </Row>
            )}
          </>
        )}
      />
      {canEdit && !isWide && <Fab {...newButton} />}
      {isCreating && <NewInstructionSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
