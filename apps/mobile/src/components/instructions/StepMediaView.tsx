import type { Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { StepMediaItem } from './StepMediaItem';

export function StepMediaView({ step, height }: { step: Step; height?: number }): ReactNode {
  return step.media.map((media, index) => (
    <StepMediaItem key={`${step.id}:${index}`} media={media} stepTitle={step.title} height={height} />
  ));
}
