import type { ReactNode } from 'react';
import { Body, Screen, Section } from '~/components/Screen';
import { Button, optionsOf, Row, Rows, Segmented } from '~/components/ui';
import { SPEED_UNITS, UNIT_NAMES, type SpeedUnit } from '~/domain/units';
import { editProfile, signOut, useProfile } from '~/features/account';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { LogOutIcon, UserIcon } from '~/lib/icons';
import { useServices } from '~/services';
import type { RouteProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactNode {
  const rider = useRider();
  const services = useServices();
  const profile = useProfile();
  const setUnits = useAction((units: SpeedUnit) =>
    rider.outbox.add(editProfile, { what: 'Change units', fields: { units } }),
  );
  const leave = useAction(() => signOut(rider, services, profile));
  return (
    <Screen title='Settings'>
      <Body>
        <Rows>
          <Row
            icon={UserIcon}
            title='Profile'
            detail='Name, weight, disciplines and home spot'
            onPress={() => navigation.navigate('Profile')}
          />
        </Rows>
        <Section title='Units'>
          <Segmented
            label='Units'
            options={optionsOf(SPEED_UNITS, UNIT_NAMES)}
            value={profile.units}
            onChange={setUnits.run}
          />
        </Section>
        <Button
          label='Sign out'
          icon={LogOutIcon}
          variant='outline'
          busy={leave.busy}
          onPress={leave.run}
        />
      </Body>
    </Screen>
  );
}
