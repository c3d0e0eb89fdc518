import { MAX_MARK_TEXT_LENGTH, type StrokeRecorder } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../hooks/marks/useObservable';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

const PRESET_KEYS = ['check', 'loosen', 'tighten', 'replace', 'doNotTouch'] as const;

/** Asks for the text of the label that `recorder` has just positioned. */
export function TextMarkSheet({ recorder }: { recorder: StrokeRecorder }): ReactNode {
  return useObservable(recorder.isAwaitingText) ? <TextMarkForm recorder={recorder} /> : null;
}

function TextMarkForm({ recorder }: { recorder: StrokeRecorder }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  return (
    <Sheet
      dialog
      visible
      title={t('marks.text.title')}
      dirty={hasText}
      onClose={() => recorder.cancelStroke()}
      footer={
        <Button
          grow
          testID="add-label"
          label={t('marks.text.add')}
          disabled={!hasText}
          onPress={() => recorder.submitText(text)}
        />
      }
    >
      <TextField
        autoFocus
        testID="label-text"
        label={t('marks.text.label')}
        value={text}
        maxLength={MAX_MARK_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={() => recorder.submitText(text)}
      />
      <Row wrap style={{ rowGap: 0 }}>
        {PRESET_KEYS.map((key) => {
          const preset = t(`marks.text.presets.${key}`);
          return <Chip key={key} label={preset} onPress={() => setText(`${text} ${preset}`.trim())} />;
        })}
      </Row>
    </Sheet>
  );
}
