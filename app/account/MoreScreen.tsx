import type { ReactNode } from 'react';
import { Body, Screen } from '~/components/Screen';
import { Avatar, Row, Rows } from '~/components/ui';
import { disciplineList } from '~/domain/discipline';
import { useProfile } from '~/features/account';
import { useOutbox } from '~/hooks/useOutbox';
import { dotted, plural } from '~/lib/format';
import {
  BellIcon,
  CalculatorIcon,
  ClockIcon,
  SettingsIcon,
  ShieldIcon,
  TrophyIcon,
} from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

export function MoreScreen(): ReactNode {
  const { navigate } = useRoutes();
  const profile = useProfile();
  const waiting = useOutbox(items => items).length;
  return (
    <Screen top title='More'>
      <Body>
        <Rows>
          <Row
            leading={<Avatar name={profile.displayName} />}
            title={profile.displayName}
            detail={dotted(disciplineList(profile.disciplines), `${profile.weightKg} kg`)}
            onPress={() => navigate('Profile')}
          />
        </Rows>
        <Rows>
          <Row
            icon={TrophyIcon}
            title='Leaderboards'
            detail='Speed, time, distance and days'
            onPress={() => navigate('Leaderboards')}
          />
          <Row
            icon={BellIcon}
            title='Alerts'
            detail='A push when the wind is right'
            onPress={() => navigate('Alerts')}
          />
          <Row
            icon={CalculatorIcon}
            title='Calculators'
            detail='Sizes from weight and wind'
            onPress={() => navigate('Calculators')}
          />
        </Rows>
        <Rows>
          {profile.isModerator && (
            <Row
              icon={ShieldIcon}
              title='Moderation'
              detail='Reports and duplicate spots'
              onPress={() => navigate('Moderation')}
            />
          )}
          {waiting > 0 && (
            <Row
              icon={ClockIcon}
              title='Waiting to send'
              detail={plural(waiting, 'item')}
              onPress={() => navigate('Outbox')}
            />
          )}
          <Row
            icon={SettingsIcon}
            title='Settings'
            detail='Units, accounts, permissions and your data'
            onPress={() => navigate('Settings')}
          />
        </Rows>
      </Body>
    </Screen>
  );
}
