import FitParser, { getFitGarminProductDisplayName, type ParsedFit } from 'fit-file-parser';
import isString from 'lodash/isString';
import { formatGarminDevice } from '~/domain/garmin';
import { Refusal } from '~/domain/refusal';
import { TRUNCATED_FILE_MESSAGE } from '~/domain/track/contracts';
import { assertSampleCount, createSample, type Recording } from '~/domain/track/recording';

const BODY_LENGTH_OFFSET = 4;

export function isFitFile(bytes: Buffer): boolean {
  return bytes.toString('latin1', 8, 12) === '.FIT';
}

function getDeviceName({ file_ids: fileIds }: ParsedFit): string | null {
  const { manufacturer, product, product_name: productName } = fileIds?.[0] ?? {};
  if (manufacturer === 'garmin') return formatGarminDevice(getFitGarminProductDisplayName(product));
  return isString(productName) ? productName : null;
}

export async function parseFitTrack(bytes: Buffer): Promise<Recording> {
  if (bytes.readUInt32LE(BODY_LENGTH_OFFSET) === 0) {
    throw new Refusal(
      'The watch did not finish writing this file. Sync the watch with its own app, then export it again.',
    );
  }
  const files = await new FitParser().parseFilesAsync(new Uint8Array(bytes).buffer).catch(() => {
    throw new Refusal(TRUNCATED_FILE_MESSAGE);
  });
  const records = files.flatMap(file => file.records ?? []);
  assertSampleCount(records.length);
  const samples = records.map(record =>
    createSample({
      t: Number(record.timestamp),
      lat: record.position_lat,
      lon: record.position_long,
      speedMps: record.enhanced_speed ?? record.speed,
      heartRate: record.heart_rate,
    }),
  );
  const labels = files.flatMap(({ sessions = [], sports = [] }) => [
    ...sessions.map(({ sport }) => sport),
    ...sports.map(({ name }) => name),
  ]);
  return {
    samples: samples.filter(({ t }) => t > 0),
    description: labels.join(' '),
    deviceName: files.map(getDeviceName)[0] ?? null,
  };
}
