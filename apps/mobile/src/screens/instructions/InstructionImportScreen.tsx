import {
  buildTemplateRows,
  importSteps,
  STEP_TABLE,
  type ImportResult,
} from '@nearhand/shared/instruction-import';
import { createInstruction, type InstructionDetails } from '@nearhand/shared/instructions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FactRow } from '../../components/common/FactRow';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { DetailsSheet, EMPTY_DETAILS } from '../../components/instructions/DetailsSheet';
import { ImportPreview } from '../../components/instructions/ImportPreview';
import { useAction } from '../../hooks/useAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { generateId } from '../../services/ids';
import { readTableFile, saveCsv } from '../../services/instructions/table-files';
import { invokeOperation } from '../../services/invoke-operation';
import { pickFile } from '../../services/offline/files';

const DOCUMENTED_COLUMNS = [
  'step',
  'title',
  'description',
  'mediaUrl',
  'inputType',
  'min',
  'max',
  'condition',
  'goTo',
] as const;

interface ImportedFile extends ImportResult {
  fileName: string;
  instructionId: string;
}

function ImportGuide(): ReactNode {
  const { t } = useTranslation();
  const downloadTemplate = useAction(() => saveCsv('instruction-template.csv', buildTemplateRows(t)));
  const limits = { rows: STEP_TABLE.maxRows, megabytes: STEP_TABLE.maxBytes / 1024 / 1024 };
  return (
    <>
      <Card>
        <ListRow
          icon="file-table-outline"
          title={t('instructions.import.chooseTitle')}
          detail={t('instructions.import.limits', limits)}
        />
        <Button
          testID="download-template"
          variant="tonal"
          icon="download"
          label={t('instructions.import.template')}
          busy={downloadTemplate.busy}
          onPress={downloadTemplate.run}
        />
      </Card>
      <Card title={t('instructions.import.columnsTitle')}>
        {DOCUMENTED_COLUMNS.map((column) => (
          <FactRow
            key={column}
            label={STEP_TABLE.columns[column][0] ?? column}
            value={t(`instructions.import.columns.${column}`)}
          />
        ))}
      </Card>
    </>
  );
}

export function InstructionImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const [imported, setImported] = useState<ImportedFile | null>(null);
  const [isNaming, setIsNaming] = useState(false);

  const chooseFile = useAction(async () => {
    // Android file providers report CSV under many MIME types, so the format is detected from the content.
    const file = await pickFile(['*/*']);
    if (!file) return;
    const result = await importSteps((spec) => readTableFile(file, spec));
    setImported({ ...result, fileName: file.name, instructionId: generateId() });
  });

  async function createDraft(
    { instructionId, steps }: ImportedFile,
    details: InstructionDetails,
  ): Promise<void> {
    await invokeOperation(createInstruction, { instructionId, details, steps, source: 'import' });
    navigation.dispatch(StackActions.replace('InstructionEditor', { instructionId }));
  }

  const footer = (
    <>
      <Button
        grow={!isWide}
        testID="choose-file"
        variant={imported ? 'tonal' : 'filled'}
        icon="folder-open-outline"
        label={t('instructions.import.chooseFile')}
        busy={chooseFile.busy}
        onPress={chooseFile.run}
      />
      {imported && (
        <Button
          grow={!isWide}
          testID="create-draft"
          label={t('instructions.details.createDraft')}
          disabled={imported.errors.length > 0}
          onPress={() => setIsNaming(true)}
        />
      )}
    </>
  );
  return (
    <Screen
      testID="instruction-import"
      title={t('instructions.import.title')}
      subtitle={imported?.fileName}
      scroll={!imported}
      maxWidth={imported ? undefined : 820}
      footer={footer}
    >
      {imported ? (
        <ImportPreview key={imported.instructionId} result={imported} onRetry={chooseFile.run} />
      ) : (
        <ImportGuide />
      )}
      {imported && isNaming && (
        <DetailsSheet
          title={t('instructions.list.new')}
          submitLabel={t('instructions.details.createDraft')}
          details={{ ...EMPTY_DETAILS, title: imported.fileName.replace(/\.\w+$/, '') }}
          onSubmit={(details) => createDraft(imported, details)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Screen>
  );
}
