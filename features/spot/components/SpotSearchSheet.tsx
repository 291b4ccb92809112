import union from 'lodash/union';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { Input, Rows, Sheet } from '~/components/ui';
import type { Position } from '~/domain/geo';
import type { Spot } from '~/domain/spot/spot';
import { usePosition } from '~/features/permission';
import { SearchIcon } from '~/lib/icons';
import { useFollowedSpots } from '../hooks/useMySpots';
import { useSpots, useSpotsStatus } from '../hooks/useSpots';
import { SpotRow } from './SpotRow';

export const SEARCH_LABEL = 'Search spots or towns';
const RESULTS = 12;

interface SpotSearchSheetProps {
  title: string;
  /** Where to suggest spots around. Left out, it is where the rider is. */
  around?: Position;
  onPick(spot: Spot): void;
  onClose(): void;
}

export function SpotSearchSheet({
  title,
  around,
  onPick,
  onClose,
}: SpotSearchSheetProps): ReactNode {
  const { search, nearest } = useSpots();
  const followed = useFollowedSpots();
  const { position } = usePosition();
  const from = around ?? position;
  const [query, setQuery] = useState('');
  const typed = query.trim();
  // Builds the index before the first key.
  useEffect(() => void search('', 0), [search]);
  const spots = useMemo(
    () =>
      typed
        ? search(typed, RESULTS)
        : union(from ? nearest(from, 5, 100) : [], followed).slice(0, RESULTS),
    [typed, search, nearest, from, followed],
  );

  function pick(spot: Spot): void {
    onClose();
    onPick(spot);
  }

  return (
    <Sheet tall title={title} onClose={onClose}>
      <Input
        autoFocus
        autoCorrect={false}
        returnKeyType='search'
        icon={SearchIcon}
        label={SEARCH_LABEL}
        placeholder={SEARCH_LABEL}
        maxLength={80}
        value={query}
        onChangeText={setQuery}
      />
      <Loaded of={useSpotsStatus()}>
        {() =>
          spots.length ? (
            // Keyed by place in the list, so that a keystroke rewrites rows and builds none.
            <Rows>
              {spots.map((spot, index) => (
                <SpotRow key={index} spot={spot} from={from} onPress={pick} />
              ))}
            </Rows>
          ) : (
            <EmptyState
              icon={SearchIcon}
              title={typed ? 'No spot found' : 'Where do you ride?'}
              text={
                typed
                  ? 'Try the nearest town, or add the spot from the map.'
                  : 'Type the name of a spot, a town or a country.'
              }
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}
