export const PDF_RENDERER_PAGE = '/embedded/pdf-renderer.html';
export const PHOTO_COMPOSITOR_PAGE = '/embedded/photo-compositor.html';
const TRACKER_SCRIPT_URL = '/embedded/tracker.js';

export async function loadTrackerScript(): Promise<string> {
  const response = await fetch(TRACKER_SCRIPT_URL);
  if (!response.ok) throw new Error(`GET ${TRACKER_SCRIPT_URL} returned status ${response.status}`);
  return response.text();
}
