import { POWER_TYPES } from '~/domain/discipline';
import { buildSummary } from '~/domain/logbook/summary';
import { createAdvisor } from '~/domain/rigCall/advisor';
import { buildVotesBySpot, splitVotes } from '~/domain/rigCall/votes';
import { swapInTally } from '~/domain/tally';
import { buildGear } from './builders';

/** `otherRiders` holds one list of log entries per rider. */
export function buildAdvisor({
  discipline = 'windsurf',
  sizes = [7, 5.3, 4.7],
  weightKg = 80,
  ownEntries = [],
  otherRiders = [],
  foil = false,
} = {}) {
  const votes = otherRiders.reduce(
    (total, entries) => swapInTally(total, {}, buildVotesBySpot(entries).bay ?? {}),
    {},
  );
  return createAdvisor({
    discipline,
    weightKg,
    foil,
    quiver: sizes.map(size => buildGear(POWER_TYPES[discipline], size, { discipline })),
    summary: buildSummary(ownEntries),
    spotId: 'bay',
    guide: { sizes: {}, votes: splitVotes(votes).published },
  });
}
