// Replays a logbook, oldest row first, and prints the size that the rig call gives each row from
// the rows before it. It uses only what a phone holds: the published guide and the rider's habits.
import { z } from 'zod';
import { disciplineSchema } from '~/domain/discipline';
import { typedNumber } from '~/domain/number';
import { WEIGHT_KG } from '~/domain/profile';
import { habitsOf, type Ridden } from '~/domain/rigCall/habit';
import { fitSizer } from '~/domain/rigCall/sizer';
import { buildVotesBySpot, splitVotes } from '~/domain/rigCall/votes';
import { swapInTally, type Tally } from '~/domain/tally';
import { runCommand } from './command';
import { readRows } from './readRows';

const RATINGS = { under: 'small', right: 'right', over: 'big', '': null } as const;
const word = z.string().toLowerCase();

const rowSchema = z.object({
  rider: z.string(),
  spot: z.string(),
  discipline: word.pipe(disciplineSchema),
  foil: z.stringbool(),
  weightKg: typedNumber('a weight', WEIGHT_KG, 'kg'),
  windKn: typedNumber('a wind', { min: 1, max: 100 }, 'kn'),
  sizeM2: typedNumber('a size', { min: 0.5, max: 50 }, 'm²'),
  feel: word.pipe(z.enum(['under', 'right', 'over', ''])),
});

runCommand('npm run backtest -- LOGBOOK.csv', ([file]) => {
  const logs = new Map<string, Ridden[]>();
  const votesBySpot = new Map<string, Tally>();

  const advisedM2 = readRows(file, rowSchema).map((row, index) => {
    const { spot: spotId, discipline, weightKg, foil, windKn } = row;
    const before = logs.get(row.rider) ?? [];
    const votes = votesBySpot.get(spotId) ?? {};
    const sizer = fitSizer(row, {
      spotId,
      votes: splitVotes(votes).published,
      habits: habitsOf(before),
    });

    const stretch = { gearId: '', size: row.sizeM2, foil, windKn, rating: RATINGS[row.feel] };
    const after = [
      ...before,
      { id: String(index), spotId, discipline, weightKg, stretches: [stretch] },
    ];
    logs.set(row.rider, after);
    const previousVotes = buildVotesBySpot(before);
    for (const [id, riderVotes] of Object.entries(buildVotesBySpot(after))) {
      votesBySpot.set(
        id,
        swapInTally(votesBySpot.get(id) ?? {}, previousVotes[id] ?? {}, riderVotes),
      );
    }
    return sizer.sizeFor(windKn);
  });
  console.log(JSON.stringify({ advisedM2 }));
});
