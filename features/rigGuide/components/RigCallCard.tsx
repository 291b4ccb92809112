import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, Slider, Text } from '~/components/ui';
import { WindGradient } from '~/components/Wind';
import type { Advisor } from '~/domain/rigCall/advisor';
import { callRig, type Wind } from '~/domain/rigCall/call';
import { scalesForFoil } from '~/domain/rigCall/curve';
import { formatSpeed, fromKnots, toKnots } from '~/domain/units';
import type { MeasuredWind } from '~/domain/wind/sample';
import { useUnit } from '~/hooks/useUnit';
import { dotted } from '~/lib/format';
import { basisWords, callWords } from '../util/callWords';

const SLIDER_KN = { min: 5, max: 42 };

interface RigCallCardProps {
  advisor: Advisor;
  guideKnown: boolean;
  wind: Wind & Partial<Pick<MeasuredWind, 'source'>>;
  /** The wind is the slider's, not a measured one. */
  trying: boolean;
  onTry(knots: number): void;
  onBackToNow?(): void;
}

export function RigCallCard({
  advisor,
  guideKnown,
  wind,
  trying,
  onTry,
  onBackToNow,
}: RigCallCardProps): ReactNode {
  const unit = useUnit();
  const { figure, title, detail, tip } = callWords(callRig(advisor, wind), advisor);
  const speed = formatSpeed(wind.windKn, unit);
  const inUnit = (knots: number): number => Math.round(fromKnots(knots, unit));
  return (
    <Card role='group' aria-label='Your rig call' className='border-primary bg-tint pb-0.5'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <Text variant='label' className='text-primary'>
          {dotted(
            'Your rig call',
            trying ? `if it blows ${speed}` : speed,
            wind.source === 'model' && 'forecast',
            scalesForFoil(advisor) && 'foil',
          )}
        </Text>
        <Text variant='caption'>Guidance</Text>
      </View>
      <View className='min-h-16 flex-row items-center gap-3.5 py-1'>
        {!!figure && <Text variant='hero'>{figure}</Text>}
        <View className='flex-1'>
          <Text variant={figure ? 'strong' : 'title'}>{title}</Text>
          {!!detail && <Text variant='caption'>{detail}</Text>}
        </View>
      </View>
      <Text variant='caption' className='min-h-9'>
        {basisWords(advisor, guideKnown)} {tip}
      </Text>
      <Slider
        label='Try another wind'
        min={inUnit(SLIDER_KN.min)}
        max={inUnit(SLIDER_KN.max)}
        value={inUnit(wind.windKn)}
        valueText={speed}
        onChange={value => onTry(toKnots(value, unit))}
      >
        <WindGradient {...SLIDER_KN} />
      </Slider>
      {trying && onBackToNow && (
        <Button
          label='Back to the wind now'
          variant='link'
          size='small'
          className='-mt-2'
          onPress={onBackToNow}
        />
      )}
    </Card>
  );
}
