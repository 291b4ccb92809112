import { buildSummary } from '~/domain/logbook/summary';
import { createAdvisor } from '~/domain/rigCall/advisor';
import { buildVotesBySpot, splitVotes } from '~/domain/rigCall/votes';
import { swapInTally } from '~/domain/tally';
import { buildGear } from './builders';

/** `otherRiders` holds one list of log entries per rider. */
export function buildAdvisor({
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
    discipline: 'windsurf',
    weightKg,
    foil,
    quiver: sizes.map(size => buildGear('sail', size)),
    summary: buildSummary(ownEntries),
    spotId: 'bay',
    guide: { sizes: {}, votes: splitVotes(votes).published },
  });
}
