import { useState, type ReactNode } from 'react';
import { Field } from '~/components/form';
import { Body, Screen } from '~/components/Screen';
import { Button } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { distanceKm } from '~/domain/geo';
import { mergeSpotsContract } from '~/domain/moderation';
import { SpotPicker, useSpots } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import { showToast } from '~/hooks/useToast';
import { formatKm } from '~/lib/format';
import { MergeIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';
import { ModeratorGate } from './ModeratorGate';

export function MergeSpotsScreen({ navigation, route }: RouteProps<'MergeSpots'>): ReactNode {
  const { call } = useRider();
  const catalogue = useSpots();
  const [askConfirmation, confirmation] = useQuestion();
  const [sourceId, setSourceId] = useState(route.params?.sourceId ?? null);
  const [targetId, setTargetId] = useState<string | null>(null);
  const source = catalogue.find(sourceId);
  const target = catalogue.find(targetId);

  function confirmMerge(): void {
    if (!source || !target || source === target) return showToast('Pick two different spots.');
    askConfirmation({
      title: `Merge ${source.name} into ${target.name}?`,
      text: `They are ${formatKm(distanceKm(source, target))} apart. This cannot be undone.`,
      yes: 'Merge',
      async onYes() {
        await call(mergeSpotsContract, { sourceId: source.id, targetId: target.id });
        showToast('Spots merged');
        navigation.goBack();
      },
    });
  }

  return (
    <ModeratorGate>
      <Screen
        title='Merge spots'
        footer={<Button label='Merge spots' icon={MergeIcon} onPress={confirmMerge} />}
      >
        <Body>
          <Field label='Duplicate' hint='It leaves the map.'>
            <SpotPicker label='Duplicate' value={sourceId} onChange={setSourceId} />
          </Field>
          <Field
            label='Spot to keep'
            hint='It receives the duplicate’s sessions, guide, rankings, alerts, plans, messages and followers.'
          >
            <SpotPicker
              label='Spot to keep'
              around={source}
              value={targetId}
              onChange={setTargetId}
            />
          </Field>
        </Body>
        {confirmation}
      </Screen>
    </ModeratorGate>
  );
}
