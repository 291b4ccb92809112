import unescape from 'lodash/unescape';
import { Parser } from 'saxen';
import { Refusal } from '~/domain/refusal';
import { TRUNCATED_FILE_MESSAGE, UNKNOWN_FORMAT_MESSAGE } from '~/domain/track/contracts';
import {
  assertSampleCount,
  createSample,
  type Recording,
  type Sample,
} from '~/domain/track/recording';
import { parseDecimal, parseTimestamp } from './xmlValues';

const ROOT_TAGS = ['gpx', 'trainingcenterdatabase'];

type TagRole = keyof Sample | 'point' | 'label' | 'creator' | 'activity' | 'ignored';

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
  ['activity', 'activity'],
]);

function getLocalName(tag: string): string {
  return tag.slice(tag.indexOf(':') + 1).toLowerCase();
}

/** Caches by raw tag name. lodash's memoize is several times slower on this hot path. */
function createRoleLookup(): (tag: string) => TagRole {
  const roleByTag = new Map<string, TagRole>();
  return tag => {
    let role = roleByTag.get(tag);
    if (!role) {
      role = TAG_ROLES.get(getLocalName(tag)) ?? 'ignored';
      roleByTag.set(tag, role);
    }
    return role;
  };
}

export function parseXmlTrack(xml: string): Recording {
  const getTagRole = createRoleLookup();
  const samples: Sample[] = [];
  const labels: string[] = [];
  let deviceName: string | null = null;
  let hasRoot = false;
  let point: Sample | undefined;
  let pointCount = 0;
  let isInCreator = false;
  let text = '';

  function handleOpenTag(tag: string, getAttributes: () => Record<string, string>): void {
    if (!hasRoot && !ROOT_TAGS.includes(getLocalName(tag)))
      throw new Refusal(UNKNOWN_FORMAT_MESSAGE);
    hasRoot = true;
    text = '';
    const role = getTagRole(tag);
    if (role === 'creator') isInCreator = true;
    if (role === 'activity') labels.push(getAttributes().Sport ?? '');
    if (role === 'point') {
      const { lat, lon } = getAttributes();
      point = {
        t: NaN,
        lat: parseDecimal(lat),
        lon: parseDecimal(lon),
        speedMps: null,
        heartRate: null,
      };
    }
  }

  function handleText(value: string): void {
    text += value;
  }

  function handleCloseTag(tag: string): void {
    const role = getTagRole(tag);
    switch (role) {
      case 'ignored':
      case 'activity':
        break;
      case 'point':
        assertSampleCount(++pointCount);
        if (point && point.t > 0) samples.push(createSample(point));
        point = undefined;
        break;
      case 'creator':
        isInCreator = false;
        break;
      case 'label':
        if (isInCreator) deviceName = unescape(text.trim());
        else labels.push(text);
        break;
      default:
        if (point) point[role] = role === 't' ? parseTimestamp(text) : parseDecimal(text);
    }
  }

  function handleSyntaxError(): never {
    throw new Refusal(hasRoot ? TRUNCATED_FILE_MESSAGE : UNKNOWN_FORMAT_MESSAGE);
  }

  new Parser()
    .on('openTag', handleOpenTag)
    .on('text', handleText)
    .on('cdata', handleText)
    .on('closeTag', handleCloseTag)
    .on('error', handleSyntaxError)
    .parse(xml);

  if (!hasRoot) throw new Refusal(UNKNOWN_FORMAT_MESSAGE);
  if (pointCount && !samples.length)
    throw new Refusal(
      'The points in this file have no readable times. It may be a planned route, not a recording.',
    );
  return { samples, description: labels.join(' '), deviceName };
}
