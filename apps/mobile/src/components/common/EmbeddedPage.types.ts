import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface EmbeddedPageHandle<Command> {
  postMessage(command: Command): void;
}

export interface EmbeddedPageProps<Page, Command, Report> {
  /** On a phone, an asset of `assets/embedded`. In a browser, the page's URL. */
  page: Page;
  title: string;
  ref?: Ref<EmbeddedPageHandle<Command>>;
  onMessage: (report: Report) => void;
  /** Called when the page cannot be loaded or its process is terminated. */
  onError: () => void;
  /** Without a style the page runs invisibly. */
  style?: StyleProp<ViewStyle>;
}

/** Not `display: none`, because a web view that is detached from the window is suspended. */
export const INVISIBLE_PAGE_STYLE: ViewStyle = {
  position: 'absolute',
  width: 1,
  height: 1,
  opacity: 0,
  overflow: 'hidden',
  pointerEvents: 'none',
};
