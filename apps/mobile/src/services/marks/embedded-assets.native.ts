import trackerPage from '../../../assets/embedded/tracker.html';
import { readEmbeddedPage } from '../embedded-page';

export { default as PDF_RENDERER_PAGE } from '../../../assets/embedded/pdf-renderer.html';
export { default as PHOTO_COMPOSITOR_PAGE } from '../../../assets/embedded/photo-compositor.html';

const SCRIPT_START_TAG = '<script type="module">';

/** Metro treats `.js` as source and not as an asset, so the worker script ships inside an HTML page. */
export async function loadTrackerScript(): Promise<string> {
  const html = await readEmbeddedPage(trackerPage);
  return html.slice(html.indexOf(SCRIPT_START_TAG) + SCRIPT_START_TAG.length, html.lastIndexOf('</script>'));
}
