import { Refusal } from '~/domain/refusal';
import { analyzeTrack, type TrackAnalysis } from '~/domain/track/analyze';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES } from '~/domain/track/contracts';
import type { Recording } from '~/domain/track/recording';
import { gunzipFile } from './gunzipFile';
import { isFitFile, parseFitTrack } from './parseFitTrack';
import { parseXmlTrack } from './parseXmlTrack';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The account export holds each track as a gzip file. */
const GZIP_SIGNATURE = '\x1f\x8b';

export interface AnalyzedRecording {
  recording: Recording;
  analysis: TrackAnalysis;
}

function hasSignature(bytes: Buffer, signature: string): boolean {
  return bytes.toString('latin1', 0, signature.length) === signature;
}

/** Detects the format from the content, not the file name. Throws a `Refusal` that names the cause. */
export async function parseTrackFile(file: Buffer): Promise<AnalyzedRecording> {
  const bytes = hasSignature(file, GZIP_SIGNATURE) ? gunzipFile(file) : file;
  if (!bytes.length) throw new Refusal('This file is empty.');
  if (bytes.length > MAX_FILE_BYTES) throw new Refusal(FILE_TOO_LARGE_MESSAGE);
  if (hasSignature(bytes, ZIP_SIGNATURE))
    throw new Refusal(
      'This is a zip archive. Unpack it, then pick the FIT, GPX or TCX file inside.',
    );

  const recording = isFitFile(bytes) ? await parseFitTrack(bytes) : parseXmlTrack(bytes.toString());
  if (!recording.samples.length) throw new Refusal('This file has no recorded points.');
  const analysis = analyzeTrack(recording.samples);
  if (!analysis) throw new Refusal('This file has no GPS track. The watch may have had no fix.');
  return { recording, analysis };
}
