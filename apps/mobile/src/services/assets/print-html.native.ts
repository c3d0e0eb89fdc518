import type { PageSize } from '@nearhand/shared/asset-labels';
import { printAsync, printToFileAsync } from 'expo-print';

const POINTS_PER_MM = 72 / 25.4;
/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

/** Renders a PDF of exactly `page` first, because printing HTML directly would use the printer's margins. */
export async function printHtml({ html, page }: { html: string; page: PageSize }): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(page.width * POINTS_PER_MM),
    height: Math.round(page.height * POINTS_PER_MM),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  });
  try {
    await printAsync({ uri });
  } catch (error) {
    if ((error as { code?: string }).code !== CANCELLED_ERROR_CODE) throw error;
  }
}
