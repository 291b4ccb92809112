import lookUpTimeZone from '@photostructure/tz-lookup';
import uniq from 'lodash/uniq';
import { Refusal } from '~/domain/refusal';
import { findSpacingViolation, type NewSpot } from '~/domain/spot/addSpot';
import type { Catalogue } from '~/domain/spot/catalogue';
import type { Spot } from '~/domain/spot/spot';
import { DAY } from '~/domain/time';
import { consumeRateLimit, type RateLimit } from '../lib/rateLimit';
import { requireProfile } from '../lib/read';
import type { Server } from '../server';
import { editSpots } from './catalogue';

const ADD_LIMIT: RateLimit = { action: 'addSpot', maxCount: 20, windowMs: DAY };
// There is no geocoder, so a new spot inherits town and country from a spot within these distances.
const SAME_TOWN_KM = 10;
const SAME_COUNTRY_KM = 200;

function buildSpot(
  { id, name, lat, lon, disciplines }: NewSpot & { id: string },
  catalogue: Catalogue,
): Spot {
  const timeZone = lookUpTimeZone(lat, lon);
  const findNeighbor = (radiusKm: number): Spot | undefined =>
    catalogue.nearest({ lat, lon }, 10, radiusKm).find(spot => spot.timeZone === timeZone);
  const { country = '', countryName = '' } = findNeighbor(SAME_COUNTRY_KM) ?? {};
  const near = findNeighbor(SAME_TOWN_KM)?.near ?? '';
  return {
    id,
    name,
    lat,
    lon,
    near,
    country,
    countryName,
    timeZone,
    disciplines: uniq(disciplines),
    tier: 'unconfirmed',
    mergedInto: null,
  };
}

export async function addSpot(
  { db, now }: Server,
  input: NewSpot & { id: string },
  userId: string,
): Promise<void> {
  await requireProfile(db, userId);
  await editSpots(db, async (catalogue, change) => {
    if (catalogue.find(input.id)) return [];
    const violation = findSpacingViolation(catalogue, input);
    if (violation) throw new Refusal(violation);
    const retryAt = await consumeRateLimit(change, userId, ADD_LIMIT, now());
    if (retryAt)
      throw new Refusal(`You can add ${ADD_LIMIT.maxCount} spots a day. Try again tomorrow.`);
    return [{ ...buildSpot(input, catalogue), createdBy: userId }];
  });
}
