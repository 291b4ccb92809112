import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField, Field, FormScreen, useField, WindField } from '~/components/form';
import { Card, Slider, Text } from '~/components/ui';
import type { Range } from '~/domain/number';
import { MINUTE, WEEKDAY_NAMES } from '~/domain/time';
import type { AlertEntry } from '~/domain/windAlert/alert';
import { SpotField, usePlace } from '~/features/spot';
import { useNow } from '~/hooks/useNow';
import { useUnit } from '~/hooks/useUnit';
import { dotted, zoneName } from '~/lib/format';
import { BellIcon } from '~/lib/icons';
import { createAlertFormSchema, toAlertFormValues } from '../model/alertForm';
import { formatHour } from '../util/formatAlert';
import { AlertPreview } from './AlertPreview';
import { CompassField } from './CompassField';

function HourField({ name, label, ...hours }: Range & { name: string; label: string }): ReactNode {
  const { value, onChange } = useField<number>(name);
  return (
    <View className='flex-row items-center gap-3'>
      <Text tabular maxFontSizeMultiplier={1.4} className='min-w-24 font-medium'>
        {label} {formatHour(value)}
      </Text>
      <View className='flex-1'>
        <Slider
          {...hours}
          label={label}
          value={value}
          valueText={formatHour(value)}
          onChange={onChange}
        />
      </View>
    </View>
  );
}

interface AlertFormProps {
  title: string;
  /** `spotId` is empty if no spot is preselected. */
  initial: AlertEntry;
  actions?: ReactNode;
  onSubmit(alert: AlertEntry): Promise<unknown>;
}

export function AlertForm({ initial, ...screen }: AlertFormProps): ReactNode {
  const unit = useUnit();
  const now = useNow(MINUTE);
  const schema = createAlertFormSchema(initial, unit);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: toAlertFormValues(initial, unit),
  });
  const values = useWatch({ control: form.control });
  const { timeZone } = usePlace(values.spotId ?? null);
  const validAlert = schema.safeParse(values).data;
  const wrapsMidnight = validAlert && validAlert.toHour <= validAlert.fromHour;

  return (
    <FormScreen
      {...screen}
      subtitle='At most one push a day'
      form={form}
      submit={{ label: 'Save alert', icon: BellIcon }}
    >
      <SpotField name='spotId' label='Spot' />
      <View className='flex-row flex-wrap gap-3'>
        <WindField name='minKn' label='Minimum' className='grow basis-32' />
        <WindField name='maxKn' label='Maximum' className='grow basis-32' />
      </View>
      <CompassField name='dirs' label='Wind from' />
      <ChoiceField
        fillsRow
        name='days'
        label='Days'
        options={WEEKDAY_NAMES.map((label, value) => ({ label, value }))}
      />
      <Field
        label='Hours'
        hint={dotted(zoneName(timeZone, now), wrapsMidnight && 'Runs past midnight')}
      >
        <Card className='py-1'>
          <HourField name='fromHour' label='From' min={0} max={23} />
          <HourField name='toHour' label='Until' min={1} max={24} />
        </Card>
      </Field>
      {validAlert && <AlertPreview alert={validAlert} />}
    </FormScreen>
  );
}
