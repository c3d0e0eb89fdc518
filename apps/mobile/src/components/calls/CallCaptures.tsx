import type { ReactNode } from 'react';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { CaptureStrip } from '../offline/CaptureStrip';

export function CallCaptures({ callId, emptyText }: { callId: string; emptyText: string }): ReactNode {
  return (
    <AsyncContent live={useCaptures({ callId })} skeletonCards={1}>
      {(captures) =>
        captures.length > 0 ? (
          <CaptureStrip filter={{ callId }} />
        ) : (
          <AppText tone="secondary">{emptyText}</AppText>
        )
      }
    </AsyncContent>
  );
}
