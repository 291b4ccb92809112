import { useState, type ReactNode } from 'react';
import { Body, Screen, Section } from '~/components/Screen';
import { Button, optionsOf, Row, Rows, Segmented } from '~/components/ui';
import { SPEED_UNITS, UNIT_NAMES, type SpeedUnit } from '~/domain/units';
import { editProfile, shareAccountExport, signOut, useProfile } from '~/features/account';
import { ConnectedAccounts } from '~/features/garmin';
import { PermissionRows } from '~/features/permission';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { BanIcon, CopyrightIcon, DownloadIcon, LogOutIcon, TrashIcon, UserIcon } from '~/lib/icons';
import { useServices } from '~/services';
import type { RouteProps } from '../navigation/routes';

export function SettingsScreen({ navigation: { navigate } }: RouteProps<'Settings'>): ReactNode {
  const rider = useRider();
  const services = useServices();
  const profile = useProfile();
  const [exportProgress, setExportProgress] = useState('');
  const setUnits = useAction((units: SpeedUnit) =>
    rider.outbox.add(editProfile, { what: 'Change units', fields: { units } }),
  );
  const signOutRider = useAction(() => signOut(rider, services, profile));
  const exportData = useAction(() => {
    setExportProgress('Collecting your data…');
    return shareAccountExport(rider.call, services.files, setExportProgress);
  });

  return (
    <Screen title='Settings'>
      <Body>
        <Rows>
          <Row
            icon={UserIcon}
            title='Profile'
            detail='Name, weight, disciplines and home spot'
            onPress={() => navigate('Profile')}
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
        <Section title='Connected accounts'>
          <ConnectedAccounts />
        </Section>
        <Section title='Permissions'>
          <PermissionRows />
        </Section>
        <Section title='Privacy and data'>
          <Rows>
            <Row icon={BanIcon} title='Blocked riders' onPress={() => navigate('BlockedRiders')} />
            <Row
              icon={DownloadIcon}
              title='Export my data'
              detail={
                exportData.busy ? exportProgress : 'Everything, tracks included, in one zip file'
              }
              onPress={exportData.run}
            />
            <Row
              icon={CopyrightIcon}
              title='Credits and licences'
              onPress={() => navigate('Credits')}
            />
          </Rows>
        </Section>
        <Button
          label='Sign out'
          icon={LogOutIcon}
          variant='outline'
          busy={signOutRider.busy}
          onPress={signOutRider.run}
        />
        <Button
          label='Delete account'
          icon={TrashIcon}
          variant='warning'
          onPress={() => navigate('DeleteAccount')}
        />
      </Body>
    </Screen>
  );
}
