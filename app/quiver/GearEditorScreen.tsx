import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { POWER_TYPES } from '~/domain/discipline';
import { GEAR_TYPES, MAX_GEAR_COUNT } from '~/domain/gear';
import { mainDiscipline } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import { useProfile } from '~/features/account';
import { GearForm, saveGear, useQuiver } from '~/features/gear';
import { useNewId } from '~/hooks/useNewId';
import { useJobItems } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';

export function GearEditorScreen({ navigation, route }: RouteProps<'GearEditor'>): ReactNode {
  const { gearId, type, failedId } = route.params ?? {};
  const { outbox, userId } = useRider();
  const discipline = mainDiscipline(useProfile());
  const quiver = useQuiver();
  const newId = useNewId();
  const failed = useJobItems(saveGear).find(({ id }) => id === failedId);
  const item = failed?.payload ?? quiver.data?.find(({ id }) => id === gearId);
  if (gearId && !item) return <MissingScreen title='Edit gear' of={quiver} />;

  return (
    <GearForm
      item={
        item ?? {
          discipline,
          type: GEAR_TYPES.find(known => known === type) ?? POWER_TYPES[discipline],
        }
      }
      onSubmit={async values => {
        if (!item && (quiver.data?.length ?? 0) >= MAX_GEAR_COUNT)
          throw new Refusal(`A quiver holds ${MAX_GEAR_COUNT} items. Delete one first.`);
        await outbox.add(saveGear, { ...values, id: item?.id ?? newId, userId });
        if (failed) await outbox.remove(failed.id);
        navigation.goBack();
      }}
    />
  );
}
