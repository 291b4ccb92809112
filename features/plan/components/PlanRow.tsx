import capitalize from 'lodash/capitalize';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, IconButton, PendingTag, Row, Text } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { WindTile } from '~/components/Wind';
import type { ReportSubject } from '~/domain/moderation';
import { getPlanState, type Plan } from '~/domain/plan';
import type { Profile } from '~/domain/profile';
import { MINUTE } from '~/domain/time';
import { findForecastHour } from '~/domain/wind/forecast';
import { formatWind } from '~/domain/wind/sample';
import { useProfile } from '~/features/account';
import { usePlace } from '~/features/spot';
import { useForecast } from '~/features/wind';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { formatMoment, withZone } from '~/lib/format';
import { CalendarIcon, EllipsisIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { cancelPlan } from '../api/cancelPlan';
import { joinPlan } from '../api/joinPlan';

interface PlanRowProps {
  plan: WithPending<Plan>;
  /** In the feed, a row names its spot and opens it. */
  onOpenSpot?(spotId: string): void;
  onOpenMenu(subject: ReportSubject): void;
}

function formatRiders(
  { creatorId, creatorName, joinerIds, joinerNames }: Plan,
  { id: ownId, blockedUserIds }: Profile,
): string {
  const names = { ...joinerNames, [creatorId]: creatorName, [ownId]: 'You' };
  const riderIds = [creatorId, ...joinerIds];
  return `${riderIds.length} going: ${difference(riderIds, blockedUserIds)
    .map(id => names[id])
    .join(', ')}`;
}

function PlanAction({ plan }: { plan: Plan }): ReactNode {
  const { outbox, userId } = useRider();
  const [askConfirmation, confirmation] = useQuestion();
  const hasJoined = plan.joinerIds.includes(userId);
  const toggleJoin = useAction(() =>
    outbox.add(joinPlan, { planId: plan.id, isJoining: !hasJoined }),
  );
  if (plan.creatorId !== userId)
    return (
      <Button
        label={hasJoined ? 'Leave' : 'Join'}
        variant={hasJoined ? 'outline' : 'primary'}
        size='small'
        className='min-w-24'
        onPress={toggleJoin.run}
      />
    );

  function confirmCancel(): void {
    askConfirmation({
      title: 'Cancel this plan?',
      text: 'Riders who joined see it as cancelled.',
      yes: 'Cancel plan',
      no: 'Keep it',
      harmless: true,
      onYes: () => outbox.add(cancelPlan, { planId: plan.id }),
    });
  }

  return (
    <>
      <Button label='Cancel plan' variant='outline' size='small' onPress={confirmCancel} />
      {confirmation}
    </>
  );
}

export function PlanRow({ plan, onOpenSpot, onOpenMenu }: PlanRowProps): ReactNode {
  const { id, spotId, startsAt, note, creatorId, creatorName } = plan;
  const unit = useUnit();
  const now = useNow(MINUTE);
  const profile = useProfile();
  const { name, timeZone } = usePlace(spotId);
  const state = getPlanState(plan, now);
  const hour = findForecastHour(useForecast(state === 'open' ? spotId : undefined).hours, startsAt);
  const openDetail = hour ? `Forecast ${formatWind(hour, unit)}` : 'No forecast for that hour yet';

  return (
    <View className='gap-1 pb-3'>
      <Row
        title={withZone(formatMoment(startsAt, timeZone, now), timeZone, startsAt)}
        detail={compact([
          onOpenSpot && name,
          state === 'open' ? openDetail : capitalize(state),
        ]).join('\n')}
        leading={
          <WindTile knots={hour?.windKn ?? null}>
            {hour ? undefined : <Icon as={CalendarIcon} color='subtle' />}
          </WindTile>
        }
        onPress={onOpenSpot && (() => onOpenSpot(spotId))}
      />
      {!!note && <Text className='pb-1'>{note}</Text>}
      <PendingTag pending={plan.pending} />
      <View className='flex-row flex-wrap items-center justify-end gap-x-1'>
        <Text variant='caption' className='grow basis-32'>
          {formatRiders(plan, profile)}
        </Text>
        {creatorId !== profile.id && (
          <IconButton
            label={`Options for the plan by ${creatorName}`}
            icon={EllipsisIcon}
            color='subtle'
            onPress={() =>
              onOpenMenu({
                target: { kind: 'plan', id },
                author: { id: creatorId, displayName: creatorName },
              })
            }
          />
        )}
        {state === 'open' && <PlanAction plan={plan} />}
      </View>
    </View>
  );
}
