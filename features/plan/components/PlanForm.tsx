import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormScreen, MomentField, TextField } from '~/components/form';
import { Row, Rows } from '~/components/ui';
import { WindTile } from '~/components/Wind';
import { MAX_PLAN_LEAD_MS, planDraftSchema, type PlanDraft } from '~/domain/plan';
import type { Spot } from '~/domain/spot/spot';
import { DAY, floorToInterval, HOUR, MINUTE } from '~/domain/time';
import { findForecastHour } from '~/domain/wind/forecast';
import { formatWind } from '~/domain/wind/sample';
import { useForecast } from '~/features/wind';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { dotted, zoneName } from '~/lib/format';
import { CalendarPlusIcon } from '~/lib/icons';

export type PlanFormValues = Pick<PlanDraft, 'startsAt' | 'note'>;

function createPlanFormSchema(getNow: () => number): z.ZodType<PlanFormValues, PlanFormValues> {
  return planDraftSchema.pick({ note: true }).extend({
    startsAt: z
      .number()
      .refine(startsAt => startsAt > getNow(), 'Pick a time in the future')
      .refine(
        startsAt => startsAt < getNow() + MAX_PLAN_LEAD_MS,
        `Pick a time in the next ${MAX_PLAN_LEAD_MS / DAY} days`,
      ),
  });
}

export function PlanForm({
  spot,
  onSubmit,
}: {
  spot: Spot;
  onSubmit(values: PlanFormValues): Promise<unknown>;
}): ReactNode {
  const { timeZone } = spot;
  const unit = useUnit();
  const now = useNow(MINUTE);
  const form = useForm({
    resolver: zodResolver(createPlanFormSchema(useRider().clock.now)),
    defaultValues: { startsAt: floorToInterval(now, HOUR) + 2 * HOUR, note: '' },
  });
  const hour = findForecastHour(
    useForecast(spot.id).hours,
    useWatch({ control: form.control, name: 'startsAt' }),
  );

  return (
    <FormScreen
      title='Plan a session'
      subtitle={dotted(spot.name, zoneName(timeZone, now))}
      form={form}
      submit={{ label: 'Post plan', icon: CalendarPlusIcon }}
      onSubmit={onSubmit}
    >
      <View className='flex-row flex-wrap gap-3'>
        <MomentField
          name='startsAt'
          mode='date'
          label='Date'
          timeZone={timeZone}
          className='grow basis-36'
        />
        <MomentField
          name='startsAt'
          mode='time'
          label='Time'
          timeZone={timeZone}
          className='grow basis-32'
        />
      </View>
      <Rows>
        <Row
          leading={<WindTile knots={hour?.windKn ?? null} />}
          title={hour ? formatWind(hour, unit) : 'No forecast for that hour yet'}
          detail='Open-Meteo forecast'
        />
      </Rows>
      <TextField
        multiline
        name='note'
        label='Note (optional)'
        hint='Where to meet, or what you have in mind.'
      />
    </FormScreen>
  );
}
