import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { Screen } from '~/components/Screen';
import { SpeedScale } from '~/components/SpeedScale';
import { Text } from '~/components/ui';
import { UNIT_SYMBOLS } from '~/domain/units';
import { useSession } from '~/features/session';
import { TrackMap, useTrackPreview } from '~/features/track';
import { useUnit } from '~/hooks/useUnit';
import type { RouteProps } from '../navigation/routes';

export function TrackScreen({ route }: RouteProps<'Track'>): ReactNode {
  const { sessionId } = route.params;
  const preview = useTrackPreview(sessionId);
  const deviceName = useSession(sessionId).data?.track?.deviceName;
  const unit = useUnit();
  if (!preview.data) return <MissingScreen title='Track' of={preview} />;
  const legend = (
    <>
      <SpeedScale />
      <Text variant='caption'>Speed in {UNIT_SYMBOLS[unit]}. The Alpha run is drawn bold.</Text>
    </>
  );
  return (
    <Screen title='Track' subtitle={deviceName ?? undefined} footer={legend}>
      <TrackMap preview={preview.data} />
    </Screen>
  );
}
