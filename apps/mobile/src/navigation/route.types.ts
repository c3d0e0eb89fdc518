import type { Role } from '@nearhand/shared/core';
import type { MessageKey } from '@nearhand/shared/i18n';
import type { ComponentType } from 'react';
import type { TabName } from './tabs';

export type ScreenLoader = () => Promise<ComponentType>;

export interface RouteSpec {
  /** Its URL. Parameters that the path does not name go in the query. */
  path: string;
  /** Reads a parameter that is not a string from the URL. */
  parse?: Record<string, (text: string) => unknown>;
  /** The browser's tab shows it, and so does the screen while its code loads. */
  title: MessageKey;
  /** The tab that the wide header marks. */
  tab?: TabName;
  /** Everyone, unless named. */
  roles?: readonly Role[];
  load: ScreenLoader;
}

export type Routes<Params> = Record<keyof Params, RouteSpec>;
