import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { FitBaseType } from 'fit-file-parser';
import { Refusal } from '~/domain/refusal';
import { MAX_FILE_BYTES } from '~/domain/track/contracts';
import { createSample, MAX_SAMPLE_COUNT } from '~/domain/track/recording';
import { trackStatsSchema } from '~/domain/track/stats';
import {
  buildFit,
  buildGpx,
  buildSamples,
  buildTcx,
  GYBE_LEGS,
  TRACK_START,
} from '~/test/support/tracks';
import { formatGpx } from '../exportGpx';
import { parseTrackFile } from '../parsers/parseTrackFile';
import { decodeTrack, encodeTrack } from '../trackCodec';

const samples = buildSamples(GYBE_LEGS);
const gpx = buildGpx(samples.map(sample => ({ ...sample, heartRate: 130 })));
const analyzeFile = async content => (await parseTrackFile(Buffer.from(content))).analysis;

test.each([
  ['GPX', gpx],
  ['TCX', buildTcx(samples)],
  ['FIT with enhanced_speed only', buildFit(samples)],
  ['FIT with a field whose size does not match its type', buildFitWithMismatchedField()],
])('%s gives the recorded time and speed', async (_, content) => {
  expect(await analyzeFile(content)).toMatchObject({
    start: TRACK_START,
    end: samples.at(-1).t,
    stats: { topSpeedKn: expect.closeTo(24), alpha500Kn: expect.closeTo(24) },
  });
});

function buildFitWithMismatchedField() {
  const fit = buildFit(samples, [{ number: 5, size: 1, baseType: FitBaseType.Uint8, value: 7 }]);
  fit[fit.indexOf(Buffer.from([5, 1, FitBaseType.Uint8])) + 2] = FitBaseType.Uint32;
  return fit;
}

test.each([
  ['a byte-order mark', `\uFEFF${gpx}`],
  ['gzip compression', gzipSync(gpx)],
  ['CRLF line ends', gpx.replaceAll('\n', '\r\n')],
  ['leading blank lines', `\n\n${gpx}`],
  ['another extension prefix', gpx.replaceAll('tpx:', 'ns3:')],
  ['prefixed elements', gpx.replace(/<(\/?)(gpx|trk|time)/g, '<$1g:$2')],
  ['indented values', gpx.replace(/>([^<\n]+)</g, '>\n  $1\n<')],
  ['the offset +0000', gpx.replaceAll('Z<', '+0000<')],
  ['the offset +02:00', gpx.replaceAll('T12', 'T14').replaceAll('Z<', '+02:00<')],
  ['the offset -03', gpx.replaceAll('T12', 'T09').replaceAll('Z<', '-03<')],
  ['no offset', gpx.replaceAll('Z<', '<')],
  ['decimal commas', gpx.replace(/(lat="|lon="|speed>)(-?\d+)\./g, '$1$2,')],
])('GPX with %s gives the same figures', async (_, variant) => {
  expect(await analyzeFile(variant)).toEqual(await analyzeFile(gpx));
});

test('a TCX heart rate is read from its nested value', async () => {
  expect((await analyzeFile(buildTcx(samples))).stats.avgHr).toBe(130);
});

test('speed -1 and heart rate 0 mean missing', async () => {
  const { recording } = await parseTrackFile(
    Buffer.from(gpx.replace('hr>130', 'hr>0').replace(/speed>[\d.]+/, 'speed>-1')),
  );
  expect(recording.samples[0]).toMatchObject({ speedMps: null, heartRate: null });
});

test.each([
  ['an empty file', '', /empty/],
  ['plain text', 'hello', /not a FIT, GPX or TCX/],
  ['other XML', '<kml></kml>', /not a FIT, GPX or TCX/],
  ['a zip archive', 'PK\x03\x04rest', /zip archive/],
  ['truncated GPX', gpx.slice(0, 2000), /cut short/],
  ['truncated gzip', gzipSync(gpx).subarray(0, 300), /cut short/],
  ['truncated FIT', buildFit(samples).subarray(0, 300), /cut short/],
  [
    'FIT with body length 0',
    buildFit(samples).fill(0, 4, 8).subarray(0, -2),
    /did not finish writing/,
  ],
  ['FIT without records', buildFit([]), /no recorded points/],
  [
    'a GPX route',
    '<gpx><rte><rtept lat="1" lon="2"/><rtept lat="1" lon="3"/></rte></gpx>',
    /no readable times/,
  ],
  [
    'TCX without positions',
    buildTcx(samples).replace(/<Position>.*<\/Position>/g, ''),
    /no GPS track/,
  ],
  [
    'too many points',
    `<gpx>${'<trkpt/>'.repeat(MAX_SAMPLE_COUNT + 1)}</gpx>`,
    /more than 150,000 points/,
  ],
  ['too many bytes', Buffer.alloc(MAX_FILE_BYTES + 1), /larger than 50 MB/],
  ['gzip of too many bytes', gzipSync(Buffer.alloc(MAX_FILE_BYTES + 1)), /larger than 50 MB/],
])('%s is rejected with its cause', async (_, content, expected) => {
  await expect(analyzeFile(content)).rejects.toThrow(expected);
});

test.each([
  ['GPX', gpx],
  ['TCX', buildTcx(samples)],
  ['FIT', buildFit(samples)],
])('mutated %s gives valid figures or a Refusal', async (_, content) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(content.length - 1), fc.nat(255))),
      async mutations => {
        const bytes = Buffer.from(content);
        for (const [offset, value] of mutations) bytes[offset] = value;
        const isValid = await analyzeFile(bytes).then(
          ({ stats }) => trackStatsSchema.safeParse(stats).success && stats.topSpeedKn <= 60,
          error => error instanceof Refusal,
        );
        expect(isValid).toBe(true);
      },
    ),
    { numRuns: 300 },
  );
});

test('the GPX export escapes the spot name', () => {
  expect(formatGpx(samples, '<b>Bay & "Co"', 'kite')).toContain(
    '<name>&lt;b&gt;Bay &amp; &quot;Co&quot;</name>',
  );
});

test('encoding and decoding a track preserves values and nulls', () => {
  const original = [
    createSample({ t: TRACK_START, lat: 36.1234567, lon: -5.5, speedMps: 1.234 }),
    createSample({ t: TRACK_START + 100, heartRate: 120 }),
  ];
  expect(decodeTrack(encodeTrack(original))).toEqual(original);
});
