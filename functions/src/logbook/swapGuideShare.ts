import isEmpty from 'lodash/isEmpty';
import { splitVotes } from '~/domain/rigCall/votes';
import { EMPTY_GUIDE, guideSchema, type Guide } from '~/domain/rigGuide/guide';
import { swapInTally } from '~/domain/tally';
import type { Change } from '../lib/commit';

const withheldSchema = guideSchema.pick({ votes: true });

/** Replaces one rider's part in a guide, at a cost that does not grow with the spot's sessions. */
export async function swapGuideShare(
  change: Change,
  spotId: string,
  before: Guide = EMPTY_GUIDE,
  after: Guide = EMPTY_GUIDE,
): Promise<void> {
  const [guide, kept] = await Promise.all([
    change.read(`rigGuides/${spotId}`, guideSchema),
    change.read(`withheldVotes/${spotId}`, withheldSchema),
  ]);
  const sizes = swapInTally(guide?.sizes ?? {}, before.sizes, after.sizes);
  const { published, withheld } = splitVotes(
    swapInTally({ ...guide?.votes, ...kept?.votes }, before.votes, after.votes),
  );
  change.write(`rigGuides/${spotId}`, isEmpty(sizes) ? null : { sizes, votes: published });
  change.write(`withheldVotes/${spotId}`, isEmpty(sizes) ? null : { votes: withheld });
}
