import { selectUsableReadings } from '@nearhand/shared/assets';
import {
  formatRange,
  isNumericInput,
  isolateLeftToRight,
  type SensorSource,
} from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAsset } from '../../hooks/assets/useAsset';
import { useReadings } from '../../hooks/assets/useReadings';
import { useSpokenNumber } from '../../hooks/hands-free/useVoiceInput';
import type { Runner } from '../../hooks/instructions/useRunner';
import { useNow } from '../../hooks/useNow';
import { isRealWearDevice } from '../../services/hands-free/realwear';
import { Row } from '../common/Row';
import { CommandButton } from './CommandButton';
import { HeadsetText } from './HeadsetText';

const RANGE_TONES = { below: 'warning', within: 'success', above: 'warning' } as const;

interface StepInputRowProps {
  runner: Runner;
  onNumber: (value: number, sensor?: SensorSource) => void;
  onOpenKeypad: () => void;
}

function NumberRow({
  runner: { run, step, entry, validation },
  onNumber,
  onOpenKeypad,
}: StepInputRowProps): ReactNode {
  const { t } = useTranslation();
  const asset = useAsset(run.assetId).data;
  const deviceId = asset?.iotDeviceId;
  const [reading, ...otherReadings] = selectUsableReadings(
    useReadings(asset).series,
    step.input.unit,
    useNow(5000),
  );
  useSpokenNumber(onNumber);

  const range = formatRange(t, step.input);
  const placeholder = t(isRealWearDevice() ? 'handsFree.runner.noValue' : 'handsFree.runner.sayValue');
  return (
    <Row>
      <View style={styles.value}>
        <HeadsetText
          testID="headset-value"
          variant="title"
          size={32}
          tone={validation.range ? RANGE_TONES[validation.range] : 'default'}
          numberOfLines={1}
        >
          {entry.text ? isolateLeftToRight(t, `${entry.text} ${step.input.unit ?? ''}`.trim()) : placeholder}
        </HeadsetText>
        {range && (
          <HeadsetText variant="detail" numberOfLines={2}>
            {t('instructions.runner.expected', { range })}
          </HeadsetText>
        )}
      </View>
      {deviceId && reading && otherReadings.length === 0 ? (
        <CommandButton
          compact
          label={t('handsFree.commands.useSensor')}
          onPress={() => onNumber(reading.value, { deviceId, metric: reading.metric, at: reading.at })}
        />
      ) : null}
      <CommandButton compact label={t('handsFree.commands.enterDigits')} onPress={onOpenKeypad} />
    </Row>
  );
}

export function StepInputRow(props: StepInputRowProps): ReactNode {
  const { t } = useTranslation();
  const { step, entry, updateEntry } = props.runner;
  if (isNumericInput(step.input.kind)) return <NumberRow {...props} />;
  if (step.input.kind !== 'yesno') return null;
  return (
    <Row role="radiogroup" aria-label={step.title}>
      <CommandButton
        label={t('handsFree.commands.yes')}
        selected={entry.choice === true}
        onPress={() => updateEntry({ choice: true })}
      />
      <CommandButton
        label={t('handsFree.commands.no')}
        selected={entry.choice === false}
        onPress={() => updateEntry({ choice: false })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
