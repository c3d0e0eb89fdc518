import type { PageSize } from '@nearhand/shared/asset-labels';

const FRAME_ID = 'print-frame';

/** Prints from a hidden iframe, because expo-print ignores `html` in a browser. The `@page` rule sets the size. */
export async function printHtml({ html }: { html: string; page: PageSize }): Promise<void> {
  // The frame stays until the next job: `print()` returns before the dialog closes in some browsers.
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
