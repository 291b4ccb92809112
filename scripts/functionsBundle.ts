import type { BuildOptions } from 'esbuild';
import manifest from '../functions/package.json';

/** One file with domain/ and every library in it, but for the two that the runtime installs. */
export function functionsBundle(entry: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
    external: Object.keys(manifest.dependencies),
  };
}
