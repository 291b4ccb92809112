import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '~/components/ui';
import { pieceName, sizeFigure } from '~/domain/gear';
import type { Advisor } from '~/domain/rigCall/advisor';
import type { Wind } from '~/domain/rigCall/call';
import { buildPackList, type PackList } from '~/domain/rigCall/packList';
import { dotted, plural } from '~/lib/format';

function describeCoverage(
  { coveredHourCount, uncoveredHourCount }: PackList,
  daylightHourCount: number,
): string {
  if (!daylightHourCount) return 'The forecast has no daylight hours left on this day.';
  if (!coveredHourCount && !uncoveredHourCount) return 'No rideable wind in daylight.';
  return dotted(
    coveredHourCount > 0 && `Covers ${plural(coveredHourCount, 'daylight hour')}`,
    uncoveredHourCount > 0 &&
      `Nothing you own fits ${plural(uncoveredHourCount, coveredHourCount ? 'other hour' : 'rideable hour')}`,
  );
}

export function PackListCard({
  advisor,
  hours,
}: {
  advisor: Advisor;
  hours: readonly Wind[];
}): ReactNode {
  const packList = buildPackList(advisor, hours);
  const { items, boards } = packList;
  return (
    <Card role='group' aria-label='Pack list' className='gap-1 border-primary bg-tint'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Text variant='label' className='text-primary'>
          Pack list
        </Text>
        <Text variant='caption'>Guidance</Text>
      </View>
      <Text variant={items.length ? 'display' : 'title'}>
        {items.map(({ size }) => sizeFigure(size)).join(' + ') || 'Nothing to pack'}
      </Text>
      {items.length > 0 && (
        <Text variant='strong'>{dotted(...[...items, ...boards].map(pieceName))}</Text>
      )}
      <Text variant='caption'>{describeCoverage(packList, hours.length)}</Text>
    </Card>
  );
}
