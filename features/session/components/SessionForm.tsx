import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  ChoiceField,
  FormScreen,
  MomentField,
  SwitchField,
  TextField,
  WindField,
} from '~/components/form';
import { optionsOf } from '~/components/ui';
import { RATING_NAMES, RATINGS, type SessionEntry } from '~/domain/session';
import { RigField } from '~/features/gear';
import { SpotField, useTimeZones } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { zoneName } from '~/lib/format';
import { LockIcon } from '~/lib/icons';
import { useSessions } from '../api/useSessions';
import { sessionFormSchema, typedFrom } from '../model/sessionForm';

const RATING_OPTIONS = [...optionsOf(RATINGS, RATING_NAMES), { value: null, label: 'No rating' }];

interface SessionFormProps {
  title: string;
  entry: SessionEntry;
  /** A track decides the times and the distance. */
  tracked?: boolean;
  onSubmit(entry: SessionEntry): Promise<unknown>;
}

export function SessionForm({ title, entry, tracked, onSubmit }: SessionFormProps): ReactNode {
  const unit = useUnit();
  const zoneOf = useTimeZones();
  const form = useForm({
    resolver: zodResolver(
      sessionFormSchema(entry, {
        unit,
        zoneOf,
        now: useRider().clock.now,
        others: useSessions().data ?? [],
      }),
    ),
    defaultValues: typedFrom(entry, unit),
  });
  const [spotId, choice] = useWatch({ control: form.control, name: ['spotId', 'choice'] });
  const timeZone = zoneOf(spotId);

  return (
    <FormScreen title={title} form={form} submit={{ label: 'Save session' }} onSubmit={onSubmit}>
      <SpotField name='spotId' label='Spot' optional />
      {!tracked && (
        <>
          <MomentField name='start' mode='date' label='Date' timeZone={timeZone} />
          <View className='flex-row flex-wrap gap-3'>
            <MomentField
              name='start'
              mode='time'
              label='Start'
              timeZone={timeZone}
              hint={zoneName(timeZone, entry.start)}
              className='grow basis-32'
            />
            <MomentField
              name='end'
              mode='time'
              label='End'
              timeZone={timeZone}
              className='grow basis-32'
            />
          </View>
        </>
      )}
      <RigField name='choice' />
      {choice.rig.power && (
        <ChoiceField name='rating' label='How was the size?' options={RATING_OPTIONS} />
      )}
      <WindField
        name='wind'
        label='Wind'
        hint='Leave it empty to use the nearest station or the forecast.'
      />
      {!tracked && <TextField name='distance' label='Distance (optional)' unit='km' />}
      <SwitchField
        name='isPrivate'
        icon={LockIcon}
        label='Private'
        hint='Left out of the feed and rankings. It still counts, unnamed, in the rig guide.'
      />
    </FormScreen>
  );
}
