// Runs the weather parsers on a directory of recorded provider responses.

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseMetarCsv } from '~/functions/src/weather/providers/metar';
import { parseNdbcText } from '~/functions/src/weather/providers/ndbc';
import { parseOpenMeteoResponse } from '~/functions/src/weather/providers/openMeteo';
import { parseOpenWindMapResponse } from '~/functions/src/weather/providers/openWindMap';
import { runCommand } from '~/scripts/command';

function parseSample(fileName, text) {
  if (fileName.startsWith('metars-cache')) return parseMetarCsv(text);
  if (fileName.startsWith('ndbc')) return parseNdbcText(text);
  if (fileName.startsWith('openwindmap')) return parseOpenWindMapResponse(JSON.parse(text));
  if (fileName.startsWith('open-meteo')) return parseOpenMeteoResponse(JSON.parse(text));
  return null;
}

runCommand('npm run check:samples -- DIRECTORY', ([directory]) => {
  for (const fileName of readdirSync(directory)) {
    const records = parseSample(fileName, readFileSync(join(directory, fileName), 'utf8'));
    if (records?.length === 0)
      throw new Error(`${fileName}: expected at least one valid record, got 0`);
    if (records) console.log(`${fileName}: ${records.length} records`);
  }
});
