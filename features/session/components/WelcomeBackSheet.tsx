import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { z } from 'zod';
import { WindField } from '~/components/form';
import { Button, Failure, Icon, Row, Rows, Sheet, Text } from '~/components/ui';
import { pieceName, sizeFigure } from '~/domain/gear';
import { orBlank } from '~/domain/number';
import { rigName } from '~/domain/rig';
import { RATING_NAMES, RATINGS, type Rating, type SessionEntry } from '~/domain/session';
import { typedWind, windText } from '~/domain/units';
import type { MeasuredWind } from '~/domain/wind/sample';
import { usePlace } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { dotted, formatClock, formatDuration, withZone } from '~/lib/format';
import {
  ArrowDownIcon,
  ArrowUpIcon,
  CheckIcon,
  LayersIcon,
  MapPinIcon,
  WindIcon,
} from '~/lib/icons';
import { describeMeasuredWind } from '../util/describeMeasuredWind';

const RATING_ICONS = { small: ArrowDownIcon, right: CheckIcon, big: ArrowUpIcon };

function RatingButton({
  rating,
  onPress,
}: {
  rating: Rating;
  onPress(rating: Rating): void;
}): ReactNode {
  const main = rating === 'right';
  return (
    <Pressable
      role='button'
      onPress={() => onPress(rating)}
      className={classes(
        'min-h-[84px] flex-1 items-center justify-center gap-1.5 rounded-xl px-1 py-2 active:opacity-70',
        main ? 'bg-primary' : 'border border-border',
      )}
    >
      <Icon as={RATING_ICONS[rating]} color={main ? 'on-primary' : 'foreground'} size={22} />
      <Text variant='strong' className={classes('text-center', main && 'text-on-primary')}>
        {RATING_NAMES[rating]}
      </Text>
    </Pressable>
  );
}

interface WelcomeBackSheetProps {
  title: string;
  subtitle: string;
  draft: SessionEntry;
  /** What the server will give the session, as far as the phone knows. */
  wind: MeasuredWind | null;
  onSave(entry: SessionEntry): Promise<unknown>;
  onEdit(): void;
  onDecline(): void;
  onClose(): void;
}

export function WelcomeBackSheet({
  draft,
  wind,
  onSave,
  onEdit,
  onDecline,
  ...sheet
}: WelcomeBackSheetProps): ReactNode {
  const unit = useUnit();
  const { name, timeZone } = usePlace(draft.spotId);
  const { start, end, rig } = draft;
  const [typing, setTyping] = useState(draft.typedWindKn !== null);
  const form = useForm({
    resolver: zodResolver(z.object({ typedWindKn: orBlank(typedWind(unit, draft.typedWindKn)) })),
    defaultValues: { typedWindKn: windText(draft.typedWindKn, unit) },
  });
  const save = useAction(
    (rating: Rating | null) => form.handleSubmit(typed => onSave({ ...draft, ...typed, rating }))(),
    { inline: true },
  );
  const measured = !typing && !form.formState.isDirty && wind;
  const hours = withZone(
    `${formatClock(start, timeZone)}–${formatClock(end, timeZone)}`,
    timeZone,
    start,
  );

  return (
    <Sheet {...sheet}>
      <Rows>
        <Row
          icon={MapPinIcon}
          title={name}
          detail={dotted(hours, formatDuration(end - start))}
          onPress={onEdit}
        />
        <Row
          icon={LayersIcon}
          title={rig.power ? pieceName(rig.power) : 'No size picked'}
          detail={rigName({ ...rig, power: null })}
          onPress={onEdit}
        />
        {measured && (
          <Row
            icon={WindIcon}
            {...describeMeasuredWind(measured, unit, timeZone)}
            onPress={() => setTyping(true)}
          />
        )}
      </Rows>
      {!measured && (
        <FormProvider {...form}>
          <WindField
            name='typedWindKn'
            label='Wind'
            hint='The average as you felt it. Left empty, the station or forecast is used.'
          />
        </FormProvider>
      )}
      <Failure text={save.failure} />
      {rig.power ? (
        <>
          <View>
            <Text variant='heading'>How was the {sizeFigure(rig.power.size)}?</Text>
            <Text variant='caption'>One tap saves the session and adds it to the rig guide.</Text>
          </View>
          <View className='flex-row gap-2'>
            {RATINGS.map(rating => (
              <RatingButton key={rating} rating={rating} onPress={save.run} />
            ))}
          </View>
        </>
      ) : (
        <Button label='Save session' onPress={() => save.run(null)} />
      )}
      <View className='flex-row flex-wrap justify-around'>
        {rig.power && (
          <Button
            label='Save without rating'
            variant='quiet'
            size='small'
            onPress={() => save.run(null)}
          />
        )}
        <Button label="Don't log" variant='quiet' size='small' onPress={onDecline} />
      </View>
    </Sheet>
  );
}
