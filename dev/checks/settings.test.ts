import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findInSources } from './find-in-sources';

/** The secret that holds the server's settings. */
const SECRET_NAME = 'NEARHAND_SETTINGS';

test("the deployment guide's table lists exactly the settings that the product reads", () => {
  const usedNames = findInSources(
    ['apps', 'packages'],
    /(?<=settings\.|settings, '|process\.env\.)[A-Z][A-Z_]+\b/g,
  );
  const guide = readFileSync('docs/deployment.md', 'utf8');
  const firstCells = guide.match(/^\| `[A-Z_]+`[^|]*/gm) ?? [];
  const documentedNames = firstCells.flatMap((cell) => cell.match(/[A-Z_]+/g) ?? []);

  expect([SECRET_NAME, ...documentedNames].sort()).toEqual(usedNames);
});
