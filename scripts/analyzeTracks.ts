import { readFileSync } from 'node:fs';
import { SECOND } from '~/domain/time';
import { parseTrackFile } from '~/functions/src/track/parsers/parseTrackFile';
import { runCommand } from './command';

async function analyzeFile(path: string): Promise<object> {
  const { start, end, stats, records, glitchCount } = (await parseTrackFile(readFileSync(path)))
    .analysis;
  return {
    start: new Date(start).toISOString(),
    durationS: (end - start) / SECOND,
    ...stats,
    ...records,
    glitchCount,
  };
}

runCommand('npm run track -- FILE...', async paths => {
  for (const path of paths) {
    const result = await analyzeFile(path).catch((error: Error) => {
      process.exitCode = 1;
      return { error: error.message };
    });
    console.log(JSON.stringify(result));
  }
});
