import type { ComponentType, ReactNode } from 'react';
import type { MediaSurfaceProps } from '../../services/calls/dependencies';

/** Wraps a session's DOM `element` as its surface. */
export function createDomSurface(element: HTMLElement): ComponentType<MediaSurfaceProps> {
  const attachElement = (parent: HTMLDivElement | null): void => parent?.append(element);
  return function DomSurface(): ReactNode {
    return <div ref={attachElement} />;
  };
}
