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

/** Pressing the label toggles the switch. Keyboard and screen-reader focus go to the switch only. */
export function SwitchRow({ label, hint, icon, value, onChange, testID }: SwitchRowProps): ReactNode {
  const labelRow = (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.textColumn}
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

const styles = StyleSheet.create({ textColumn: { flex: 1 } });
