// `npm run build:web`
import { join } from 'node:path';
import { exportWebApp, TREE_SHAKING_ENV } from './export-web-app';

const projectDirectory = join(__dirname, '..');
const outputDirectory = join(projectDirectory, 'dist/web');

console.log('Building the web app…');
void exportWebApp(projectDirectory, outputDirectory, TREE_SHAKING_ENV).then(() =>
  console.log(`Built ${outputDirectory}`),
);
