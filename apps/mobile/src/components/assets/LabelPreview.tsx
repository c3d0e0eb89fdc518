import { buildQrSvg, type LabelFields } from '@nearhand/shared/asset-labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';

const CODE_SIZE = 132;

/** Shows the content of one label. The code on screen can be scanned. */
export function LabelPreview({ asset }: { asset: LabelFields }): ReactNode {
  return (
    <Row testID="label-preview" gap="md">
      <SvgXml xml={buildQrSvg(asset.tag)} width={CODE_SIZE} height={CODE_SIZE} />
      <View style={styles.text}>
        <AppText size={22} bold>
          {asset.tag}
        </AppText>
        <AppText>{asset.name}</AppText>
        <AppText variant="detail" tone="secondary">
          {asset.site}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
