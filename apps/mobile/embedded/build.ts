import { join } from 'node:path';
import { buildEmbedded } from './build-embedded';

void buildEmbedded(join(__dirname, '..'));
