import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { IconButton } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { Refusal } from '~/domain/refusal';
import { createAlertEntry, MAX_ALERT_COUNT, type AlertEntry } from '~/domain/windAlert/alert';
import { useProfile } from '~/features/account';
import { usePermission } from '~/features/permission';
import { AlertForm, removeAlert, saveAlert, useAlerts } from '~/features/windAlert';
import { useNewId } from '~/hooks/useNewId';
import { useRider } from '~/hooks/useRider';
import { showToast } from '~/hooks/useToast';
import { TrashIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';

export function AlertEditorScreen({ navigation, route }: RouteProps<'AlertEditor'>): ReactNode {
  const { alertId, spotId } = route.params ?? {};
  const { outbox, userId } = useRider();
  const { homeSpotId } = useProfile();
  const permission = usePermission('push');
  const alerts = useAlerts();
  const newId = useNewId();
  const [askConfirmation, confirmation] = useQuestion();
  const stored = alerts.data?.find(({ id }) => id === alertId);
  if (alertId && !stored) return <MissingScreen title='Edit alert' of={alerts} />;
  const initial =
    stored ?? createAlertEntry({ id: newId, userId, spotId: spotId ?? homeSpotId ?? '' });

  async function submitAlert(alert: AlertEntry): Promise<void> {
    if (!stored && (alerts.data?.length ?? 0) >= MAX_ALERT_COUNT)
      throw new Refusal(`You can have ${MAX_ALERT_COUNT} alerts. Delete one first.`);
    await outbox.add(saveAlert, alert);
    const isGranted = await permission.request();
    showToast(isGranted ? 'Alert saved' : 'Alert saved, but notifications are off');
    navigation.goBack();
  }

  async function deleteAlert(): Promise<void> {
    await outbox.add(removeAlert, { id: initial.id, name: 'wind alert' });
    navigation.goBack();
  }

  const deleteButton = (
    <IconButton
      label='Delete alert'
      icon={TrashIcon}
      color='subtle'
      onPress={() =>
        askConfirmation({
          title: 'Delete this alert?',
          text: 'To pause it, switch it off in the list.',
          yes: 'Delete',
          onYes: deleteAlert,
        })
      }
    />
  );
  return (
    <>
      <AlertForm
        title={stored ? 'Edit alert' : 'New alert'}
        initial={initial}
        actions={stored && deleteButton}
        onSubmit={submitAlert}
      />
      {confirmation}
    </>
  );
}
