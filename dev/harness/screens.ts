import { expect, type Page } from '@playwright/test';
import { getDemoAssetId } from '../seed/assets';
import type { Plant } from '../seed/plant';

async function findRecordId(
  plant: Plant,
  collection: string,
  fields: Record<string, string>,
): Promise<string> {
  const { docs } = await plant.db.collection(collection).where('orgId', '==', plant.orgId).get();
  const match = docs.find((record) =>
    Object.entries(fields).every(([name, value]) => record.get(name) === value),
  );
  if (!match) throw new Error(`No document in ${collection} matches ${JSON.stringify(fields)}`);
  return match.id;
}

/** The URL of each screen beyond Home that an admin can open without a live call or run, in a plant with the demo data. */
export async function listScreenPaths(plant: Plant): Promise<Record<string, string>> {
  const assetId = getDemoAssetId(plant);
  const instructionId = await findRecordId(plant, 'instructions', { title: 'Bearing check' });
  const draftId = await findRecordId(plant, 'instructions', { title: 'Belt tracking' });
  const manualId = await findRecordId(plant, 'knowledgeItems', { state: 'published' });
  return {
    asset: `/assets/${assetId}`,
    'asset-import': '/asset-import',
    'asset-labels': '/asset-labels',
    'sensor-settings': '/sensor-settings',
    scan: '/scan',
    calls: '/calls',
    contacts: `/contacts?assetId=${assetId}`,
    'call-summary': `/calls/${await findRecordId(plant, 'calls', { assetId })}/summary`,
    instructions: '/instructions',
    instruction: `/instructions/${instructionId}`,
    'instruction-version': `/instructions/${instructionId}/versions/1`,
    'instruction-preview': `/instructions/${instructionId}/versions/1/try`,
    'instruction-statistics': `/instructions/${instructionId}/versions/1/statistics`,
    'instruction-editor': `/instructions/${draftId}/edit`,
    'instruction-import': '/instructions/import',
    runs: '/runs',
    'run-summary': `/runs/${await findRecordId(plant, 'runs', { state: 'completed' })}/summary`,
    knowledge: '/knowledge',
    'knowledge-item': `/knowledge/${manualId}`,
    suggestions: `/knowledge/${manualId}/suggestions`,
    search: '/search?q=pump',
    messages: '/messages',
    outbox: '/outbox',
    settings: '/settings',
    users: '/admin/people',
    'audit-log': '/admin/audit-log',
  };
}

export async function waitForContent(page: Page): Promise<void> {
  await page.getByTestId('signed-in').waitFor();
  await page.waitForFunction(
    () =>
      ![...document.querySelectorAll('[data-testid=skeleton]')].some((element) => element.checkVisibility()),
  );
  await expect(
    page.getByTestId(/^(crashed|error-state|missing-state)$/).filter({ visible: true }),
  ).toHaveCount(0);
}

/** Navigates without reloading the app, as the browser's Forward button does. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, path);
  await waitForContent(page);
}
