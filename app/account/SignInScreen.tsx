import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '~/components/Logo';
import { Button, Failure, Row, Rows, Text } from '~/components/ui';
import { WindGradient } from '~/components/Wind';
import { signIn } from '~/features/account';
import { explain, NO_CONNECTION } from '~/lib/errors';
import { LayersIcon, RadioIcon, WindIcon } from '~/lib/icons';
import { useServices } from '~/services';

export function SignInScreen(): ReactNode {
  const services = useServices();
  const { top, bottom } = useSafeAreaInsets();
  const [{ busy, failure }, setState] = useState<{ busy?: boolean; failure?: string }>({});

  function start(): void {
    setState({ busy: true });
    signIn(services).catch((error: unknown) => setState({ failure: explain(error) }));
  }

  return (
    <View className='flex-1 bg-background' style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollView tabIndex={0} contentContainerClassName='grow justify-center gap-5 p-4'>
        <View className='flex-row items-center gap-3'>
          <Logo size={48} />
          <Text role='heading' variant='display'>
            Rigcall
          </Text>
        </View>
        <Text variant='hero' className='text-3xl'>
          What should I rig, here, now?
        </Text>
        <View className='h-2 overflow-hidden rounded-full'>
          <WindGradient min={5} max={40} />
        </View>
        <Rows>
          <Row
            icon={LayersIcon}
            title='A size from your own quiver'
            detail='Learned from the sessions logged at the spot'
          />
          <Row
            icon={RadioIcon}
            title='Who is out, and on what'
            detail='Windsurfers, kiters and wingfoilers, live'
          />
          <Row
            icon={WindIcon}
            title='Wind at thousands of places'
            detail='Forecasts, stations and alerts'
          />
        </Rows>
      </ScrollView>
      <View className='gap-3 p-4'>
        <Failure text={failure} />
        <Button
          label={failure === NO_CONNECTION ? 'Retry' : 'Continue with Google'}
          busy={busy}
          onPress={start}
        />
        <Text variant='caption' className='text-center'>
          Free for every rider. No subscription.
        </Text>
      </View>
    </View>
  );
}
