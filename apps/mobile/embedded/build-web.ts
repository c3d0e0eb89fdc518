// `npm run build:web`
import { join } from 'node:path';
import { exportWebApp, TREE_SHAKING_ENV } from './export-web-app';

const projectDirectory = join(__dirname, '..');
const outputDirectory = join(projectDirectory, 'dist/web');

console.log('Building the web app…');
// Metro caches modules with the `EXPO_PUBLIC_` settings inlined, so its cache may hold an earlier build's settings.
void exportWebApp(projectDirectory, outputDirectory, TREE_SHAKING_ENV, ['--clear']).then(() =>
  console.log(`Built ${outputDirectory}`),
);
