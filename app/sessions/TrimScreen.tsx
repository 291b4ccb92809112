import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import type { Span } from '~/domain/session';
import { trimSessionContract } from '~/domain/track/contracts';
import { useSession } from '~/features/session';
import { TrimForm } from '~/features/track';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';

export function TrimScreen({ navigation, route }: RouteProps<'Trim'>): ReactNode {
  const { sessionId } = route.params;
  const { call } = useRider();
  const stored = useSession(sessionId);
  if (!stored.data?.track) return <MissingScreen title='Trim track' of={stored} />;

  async function submitTrim(span: Span): Promise<void> {
    await call(trimSessionContract, { sessionId, ...span });
    navigation.goBack();
  }

  return <TrimForm session={stored.data} track={stored.data.track} onSubmit={submitTrim} />;
}
