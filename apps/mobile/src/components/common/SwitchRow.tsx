import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  testID?: string;
}

/** The whole row takes the tap; keyboards and screen readers reach the switch itself. */
export function SwitchRow({ label, hint, icon, value, onChange, testID }: SwitchRowProps): ReactNode {
  const labelRow = (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.words}
    >
      <ListRow icon={icon} title={label} detail={hint} />
    </Touchable>
  );
  return (
    <Row gap="md">
      {labelRow}
      <Switch testID={testID} aria-label={label} value={value} onValueChange={onChange} />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
