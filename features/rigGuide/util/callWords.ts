import { POWER_TYPES } from '~/domain/discipline';
import { pieceName, sizeFigure } from '~/domain/gear';
import { roundTo } from '~/domain/number';
import type { Advisor } from '~/domain/rigCall/advisor';
import type { RigCall } from '~/domain/rigCall/call';
import { plural } from '~/lib/format';

export interface CallWords {
  /** The size in m², where there is one to give. */
  figure?: string;
  /** Two words that lead up to the figure, or stand for it. */
  lead: string;
  title: string;
  detail?: string;
  tip?: string;
}

export function callWords(call: RigCall, { discipline }: Advisor): CallWords {
  switch (call.verdict) {
    case 'tooLight':
      return { lead: 'Too light', title: 'Too light to ride', detail: 'Wait for more wind.' };
    case 'tooStrong':
      return {
        lead: 'Too strong',
        title: 'Dangerously strong',
        detail: 'No size makes this safe. Stay ashore.',
      };
    case 'nothingFits':
      return {
        figure: sizeFigure(roundTo(call.idealM2, 1)),
        lead: 'You need',
        title: 'Nothing in your quiver fits',
        detail: call.closest
          ? `Your closest is the ${pieceName(call.closest)}`
          : `Add a ${POWER_TYPES[discipline]} of about this size`,
      };
    case 'rig': {
      const { item, board, second, gusty } = call;
      const spare =
        second &&
        `Keep the ${sizeFigure(second.size)} handy ${second.size < item.size ? 'for the gusts' : 'in case it drops'}.`;
      return {
        figure: sizeFigure(item.size),
        lead: 'Rig your',
        title: pieceName(item),
        detail: board ? `with your ${pieceName(board)}` : undefined,
        tip: [gusty && 'It allows for the strong gusts.', spare].filter(Boolean).join(' '),
      };
    }
  }
}

/** What the call rests on, in a sentence. */
export function basisWords(
  { basis: { spotSessions, spotRiders, ownSessions } }: Advisor,
  guideKnown: boolean,
): string {
  if (spotRiders) {
    return `From ${plural(spotSessions, 'session')} by ${spotRiders} riders here and ${ownSessions ? `${ownSessions} of yours` : 'your weight'}.`;
  }
  const here = spotSessions ? 'Fewer than 3 riders have logged here' : 'No sessions here yet';
  const rest = ownSessions ? `${ownSessions} of your own` : 'typical sizes';
  return `${guideKnown ? here : 'This spot’s sessions have not loaded'}, so this rests on your weight and ${rest}.`;
}
