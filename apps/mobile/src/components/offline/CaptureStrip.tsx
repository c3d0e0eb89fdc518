import type { CaptureContext, CaptureType } from '@nearhand/shared/offline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCapture } from '../../hooks/offline/useCapture';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { useAction } from '../../hooks/useAction';
import { usePreferences } from '../../hooks/usePreferences';
import type { CaptureFilter } from '../../services/offline/captures.api';
import { devicePermissions } from '../../services/offline/permissions';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { useButtonGridStyles } from '../common/button-grid';
import { Row } from '../common/Row';
import { CaptureTile } from './CaptureTile';
import { CaptureViewer } from './CaptureViewer';
import { PermissionBanner } from './PermissionBanner';

const ALL_CAPTURE_TYPES: readonly CaptureType[] = ['photo', 'video'];

interface CaptureStripProps {
  filter: CaptureFilter;
  /** Adds buttons that create captures with this context. Without it the strip is read-only. */
  context?: CaptureContext;
  /** The capture buttons to show. */
  types?: readonly CaptureType[];
}

function AddCaptureButton({ type, context }: { type: CaptureType; context: CaptureContext }): ReactNode {
  const { t } = useTranslation();
  const grid = useButtonGridStyles();
  const takeCapture = useAction(useCapture().takeCapture);
  return (
    <Button
      grow
      large
      variant="tonal"
      testID={`add-${type}`}
      icon={type === 'photo' ? 'camera-outline' : 'video-plus-outline'}
      label={t(`offline.capture.add.${type}`)}
      busy={takeCapture.busy}
      onPress={() => takeCapture.run(type, context)}
      style={grid.cell}
    />
  );
}

function CaptureControls({ types, context }: Required<Omit<CaptureStripProps, 'filter'>>): ReactNode {
  const [{ shareLocation }] = usePreferences();
  const permissionKinds = new Set(types.flatMap((type) => devicePermissions.requiredForCapture[type]));
  return (
    <>
      {[...permissionKinds].map((kind) => (
        <PermissionBanner key={kind} kind={kind} />
      ))}
      {shareLocation && <PermissionBanner kind="location" />}
      <Row wrap>
        {types.map((type) => (
          <AddCaptureButton key={type} type={type} context={context} />
        ))}
      </Row>
    </>
  );
}

export function CaptureStrip({ filter, context, types = ALL_CAPTURE_TYPES }: CaptureStripProps): ReactNode {
  const captures = useCaptures(filter).data ?? [];
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (!context && captures.length === 0) return null;
  const selected = captures.find(({ id }) => id === selectedId);
  return (
    <View testID="capture-strip" style={styles.strip}>
      {captures.length > 0 && (
        <Row wrap>
          {captures.map((capture) => (
            <CaptureTile key={capture.id} capture={capture} onOpen={() => setSelectedId(capture.id)} />
          ))}
        </Row>
      )}
      {context && <CaptureControls types={types} context={context} />}
      {selected && (
        <CaptureViewer
          captures={captures}
          capture={selected}
          markUpContext={context}
          onSelect={setSelectedId}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ strip: { gap: spacing.sm } });
