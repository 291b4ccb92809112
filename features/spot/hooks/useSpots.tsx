import { createContext, use, useMemo, type ReactNode } from 'react';
import { createCatalogue, type Catalogue } from '~/domain/spot/catalogue';
import { unpackSpots } from '~/domain/spot/pack';
import { useLive, type Live } from '~/hooks/useLive';
import { phoneTimeZone } from '~/lib/format';
import { spotPacks } from '../api/spotPacks';

const SpotsContext = createContext(createCatalogue([]));

/** Whether the spots have loaded, and how old they are. */
export function useSpotsStatus(): Live<unknown> {
  return useLive(spotPacks);
}

export function SpotsProvider({ children }: { children: ReactNode }): ReactNode {
  const { data } = useLive(spotPacks);
  const catalogue = useMemo(
    () => createCatalogue(Object.values(data ?? {}).flatMap(({ rows }) => unpackSpots(rows))),
    [data],
  );
  return <SpotsContext value={catalogue}>{children}</SpotsContext>;
}

/** Empty until the spots have loaded. */
export function useSpots(): Catalogue {
  return use(SpotsContext);
}

/** Looks up a spot's time zone. Without a spot it is the phone's. */
export function useTimeZones(): (spotId: string | null) => string {
  const { find } = useSpots();
  return spotId => find(spotId)?.timeZone ?? phoneTimeZone();
}

/** A spot's name and clock, with something to show where there is no spot. */
export function usePlace(spotId: string | null): { name: string; timeZone: string } {
  const name = useSpots().find(spotId)?.name ?? (spotId ? 'Spot' : 'No spot');
  return { name, timeZone: useTimeZones()(spotId) };
}
