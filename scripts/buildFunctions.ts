import { buildSync } from 'esbuild';
import { functionsBundle } from './functionsBundle';

buildSync(functionsBundle('functions/src/index.ts', 'functions/lib/index.js'));
