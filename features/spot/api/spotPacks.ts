import { doc, getDocFromServer, type Firestore } from 'firebase/firestore';
import { z } from 'zod';
import { PACK_INDEX_PATH, packIndexSchema, spotPackSchema } from '~/domain/spot/pack';
import { docSource, type Source } from '~/lib/live/source';

const packsSchema = z.record(z.string(), spotPackSchema);
type Packs = z.infer<typeof packsSchema>;

async function update(
  db: Firestore,
  held: Packs | undefined,
  versions: Record<string, number>,
): Promise<Packs> {
  const packs = Object.entries(versions).map(async ([id, version]) => {
    const pack = held?.[id];
    return [
      id,
      pack?.version === version
        ? pack
        : spotPackSchema.parse((await getDocFromServer(doc(db, 'spotPacks', id))).data()),
    ] as const;
  });
  return Object.fromEntries(await Promise.all(packs));
}

/** Listens to the index alone, and fetches only the packs that the phone's copy lacks. */
export const spotPacks: Source<Packs> = {
  key: 'spotPacks',
  schema: packsSchema,
  keep: 'essential',
  listen(db, listener, last) {
    let held = last;
    const onIndex = (index: z.infer<typeof packIndexSchema> | null): void => {
      const before = held;
      const updated = before.then(packs => update(db, packs, index?.versions ?? {}));
      updated.then(listener.next, listener.error);
      held = updated.catch(() => before);
    };
    return docSource(PACK_INDEX_PATH, packIndexSchema).listen(
      db,
      { ...listener, next: onIndex },
      Promise.resolve(undefined),
    );
  },
};
