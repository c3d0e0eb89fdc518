// Fails if a query that the running emulator served needs a composite index that firestore.indexes.json lacks.
// The emulator enforces no index, so without this check the query would first fail in production.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOOPBACK, PROJECT_ID, TEST_PORTS } from '../stack/addresses';
import { ROOT_DIRECTORY } from '../stack/environment';
import { isIndexCovered, type CompositeIndex, type IndexField } from './index-coverage';

interface IndexUsage {
  reports?: { index: { name: string; queryScope: string; fields: IndexField[] } }[];
}

async function fetchRequiredIndexes(): Promise<CompositeIndex[]> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${LOOPBACK}:${TEST_PORTS.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`indexUsage responded with status ${response.status}`);
  const { reports = [] } = (await response.json()) as IndexUsage;
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: /collectionGroups\/([^/]+)/.exec(name)?.[1] ?? name,
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter(({ fields }) => fields.length > 1);
}

/** Text search has only equality filters, on one map field per word. Firestore merges single-field indexes for it. */
function isTextSearch({ collectionGroup, fields }: CompositeIndex): boolean {
  if (collectionGroup === 'knowledgeIndexEntries')
    return fields.every(({ fieldPath }) => fieldPath.includes('Keys.'));
  return collectionGroup === 'assets' && fields.at(-1)?.fieldPath !== 'index.nameKey';
}

async function checkIndexes(): Promise<void> {
  const indexFile = await readFile(join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8');
  const { indexes: declared } = JSON.parse(indexFile) as { indexes: CompositeIndex[] };
  const required = await fetchRequiredIndexes();
  const missing = required.filter((index) => !isTextSearch(index) && !isIndexCovered(index, declared));

  console.log(
    `Composite indexes: ${required.length} used, ${missing.length} missing from firestore.indexes.json`,
  );
  for (const index of missing) console.log(JSON.stringify(index));
  if (missing.length > 0) process.exitCode = 1;
}

void checkIndexes();
