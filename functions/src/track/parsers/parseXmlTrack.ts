import { Parser } from 'htmlparser2';
import memoize from 'lodash/memoize';
import { Refusal } from '~/domain/refusal';
import { TRUNCATED_FILE_MESSAGE, UNKNOWN_FORMAT_MESSAGE } from '~/domain/track/contracts';
import {
  assertSampleCount,
  createSample,
  type Recording,
  type Sample,
} from '~/domain/track/recording';

const ROOT_TAGS = ['gpx', 'trainingcenterdatabase'];

type TagRole = keyof Sample | 'point' | 'label' | 'creator';

/** Keys are lower-case tag names without a namespace prefix, from GPX, TCX and their extensions. */
const TAG_ROLES = new Map<string, TagRole>([
  ['trkpt', 'point'],
  ['rtept', 'point'],
  ['trackpoint', 'point'],
  ['time', 't'],
  ['latitudedegrees', 'lat'],
  ['longitudedegrees', 'lon'],
  ['speed', 'speedMps'],
  ['hr', 'heartRate'],
  ['heartrate', 'heartRate'],
  ['heartratebpm', 'heartRate'],
  ['name', 'label'],
  ['type', 'label'],
  ['creator', 'creator'],
]);

function getLocalName(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1).toLowerCase();
}

function parseDecimal(text = ''): number {
  return Number(text) || parseFloat(text.replace(',', '.'));
}

/** Parses ISO 8601. A time without an offset is UTC, as both formats specify. */
function parseTimestamp(text: string): number {
  const match = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(Z|UTC|[+-]\d\d)?:?(\d\d)?$/i.exec(text.trim());
  if (!match) return NaN;
  const [, date, time, zone = 'Z', offsetMinutes = '00'] = match;
  return Date.parse(`${date}T${time}${/\d/.test(zone) ? `${zone}:${offsetMinutes}` : 'Z'}`);
}

export function parseXmlTrack(xml: string): Recording {
  const getTagRole = memoize((tag: string) => TAG_ROLES.get(getLocalName(tag)));
  const samples: Sample[] = [];
  const labels: string[] = [];
  let deviceName: string | null = null;
  let rootTag: string | undefined;
  let point: Sample | undefined;
  let pointCount = 0;
  let isInCreator = false;
  let text = '';

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        if (!rootTag && !ROOT_TAGS.includes(getLocalName(tag)))
          throw new Refusal(UNKNOWN_FORMAT_MESSAGE);
        rootTag ??= tag;
        text = '';
        const role = getTagRole(tag);
        if (role === 'point')
          point = {
            t: NaN,
            lat: parseDecimal(attributes.lat),
            lon: parseDecimal(attributes.lon),
            speedMps: null,
            heartRate: null,
          };
        else if (role === 'creator') isInCreator = true;
        else if (attributes.Sport) labels.push(attributes.Sport);
      },
      ontext(chunk) {
        text += chunk;
      },
      onclosetag(tag, isImplied) {
        if (tag === rootTag && isImplied) throw new Refusal(TRUNCATED_FILE_MESSAGE);
        const role = getTagRole(tag);
        if (role === 'point') {
          assertSampleCount(++pointCount);
          if (point && point.t > 0) samples.push(createSample(point));
          point = undefined;
        } else if (role === 'creator') isInCreator = false;
        else if (role === 'label' && isInCreator) deviceName = text.trim();
        else if (role === 'label') labels.push(text);
        else if (role && point)
          point[role] = role === 't' ? parseTimestamp(text) : parseDecimal(text);
      },
    },
    { xmlMode: true },
  );
  parser.end(xml);

  if (!rootTag) throw new Refusal(UNKNOWN_FORMAT_MESSAGE);
  if (pointCount && !samples.length)
    throw new Refusal(
      'The points in this file have no readable times. It may be a planned route, not a recording.',
    );
  return { samples, description: labels.join(' '), deviceName };
}
