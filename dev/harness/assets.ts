import type { Page } from '@playwright/test';

/** Creates an asset from the Assets tab as an author or admin, and waits for its detail screen. */
export async function createAssetInForm(
  page: Page,
  fields: { tag: string; name: string; type?: string; site?: string },
): Promise<void> {
  await page.getByTestId('new-asset').click();
  for (const [field, value] of Object.entries(fields))
    await page.getByTestId(`asset-form-${field}`).fill(value);
  await page.getByTestId('asset-form-save').click();
  await page.getByTestId('asset-detail').waitFor();
}

/** Searches for `tag` on the Assets tab and opens that asset. */
export async function openAsset(page: Page, tag: string): Promise<void> {
  await page.getByTestId('asset-search').fill(tag);
  await page.getByTestId(`asset-${tag}`).click();
  await page.getByTestId('asset-detail').waitFor();
}
