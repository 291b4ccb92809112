import { sizeFigure } from '~/domain/gear';
import { roundTo } from '~/domain/number';
import type { RigCall } from '~/domain/rigCall/call';

/** Formats `call` for a table cell. */
export function formatShortCall(call: RigCall): string {
  switch (call.verdict) {
    case 'tooLight':
      return 'Too light';
    case 'tooStrong':
      return 'Too strong';
    case 'nothingFits':
      return `Need ${sizeFigure(roundTo(call.idealM2, 1))}`;
    case 'rig':
      return sizeFigure(call.item.size);
  }
}
