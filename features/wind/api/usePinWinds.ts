import { useMemo } from 'react';
import type { Region } from '~/domain/geo';
import { getPackIdsInRegion } from '~/domain/spot/pack';
import { MINUTE } from '~/domain/time';
import { getPinWindKn, parseWindRows, windPackSchema } from '~/domain/wind/windPack';
import { useLiveEach } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { docSource } from '~/lib/live/source';

interface PinWinds {
  getWindKn(spotId: string): number | undefined;
  getFetchedAt(spotId: string): number | undefined;
}

/** Listens to the wind packs that intersect `region`. */
export function usePinWinds(region: Region): PinWinds {
  const now = useNow(MINUTE);
  const packs = useLiveEach(
    getPackIdsInRegion(region).map(id => docSource(`windPacks/${id}`, windPackSchema, 'essential')),
  );
  const rows = useMemo(() => parseWindRows(packs.flatMap(({ data }) => data ?? [])), [packs]);
  return {
    getWindKn: spotId => rows[spotId] && getPinWindKn(rows[spotId], now),
    getFetchedAt: spotId => rows[spotId]?.[0],
  };
}
