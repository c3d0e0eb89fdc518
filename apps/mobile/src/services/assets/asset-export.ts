import { buildAssetCsv } from '@nearhand/shared/asset-files';
import type { AssetFilter } from '@nearhand/shared/assets';
import { saveFile } from '../offline/files';
import { fetchAllAssets } from './assets.api';

export async function exportAssets(orgId: string, filter: AssetFilter): Promise<void> {
  const content = await buildAssetCsv(await fetchAllAssets(orgId, filter));
  await saveFile({ name: 'assets.csv', mimeType: 'text/csv', content });
}

export async function saveImportTemplate(): Promise<void> {
  await saveFile({ name: 'assets-template.csv', mimeType: 'text/csv', content: await buildAssetCsv([]) });
}
