import type { Role } from '@nearhand/shared/core';
import type { MessageKey } from '@nearhand/shared/i18n';
import type { ComponentType } from 'react';
import type { TabName } from './tabs';

export type ScreenLoader = () => Promise<ComponentType>;

export interface RouteSpec {
  /** URL path pattern. Other route parameters become query parameters. */
  path: string;
  /** Parsers for non-string URL parameters. */
  parse?: Record<string, (text: string) => unknown>;
  /** The document title, and the screen title while its code loads. */
  title: MessageKey;
  /** The tab that is selected in the wide header. */
  tab?: TabName;
  /** Defaults to all roles. */
  roles?: readonly Role[];
  /** Opens without a transition. */
  isInstant?: boolean;
  load: ScreenLoader;
}

export type Routes<Params> = Record<keyof Params, RouteSpec>;
