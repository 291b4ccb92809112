import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen, TextField } from '~/components/form';
import { Notice } from '~/components/ui';
import { DELETE_CONFIRMATION, deleteAccountContract } from '~/domain/account';
import { deleteAccount } from '~/features/account';
import { useRider } from '~/hooks/useRider';
import { TriangleAlertIcon } from '~/lib/icons';
import { useServices } from '~/services';

export function DeleteAccountScreen(): ReactNode {
  const rider = useRider();
  const services = useServices();
  const form = useForm({
    resolver: zodResolver(deleteAccountContract.input),
    defaultValues: { confirmation: '' },
  });
  return (
    <FormScreen
      leavesFreely
      title='Delete account'
      form={form}
      submit={{ label: 'Delete my account', variant: 'danger' }}
      onSubmit={({ confirmation }) => deleteAccount(rider, services, confirmation)}
    >
      <Notice
        icon={TriangleAlertIcon}
        title='This cannot be undone'
        text='It removes your profile, gear, sessions, tracks, alerts, presences, messages, plans and rankings, your part in the rig guides, and your Garmin link. Spots that you added stay, without your name.'
      />
      <TextField
        name='confirmation'
        label={`Type ${DELETE_CONFIRMATION}`}
        autoCapitalize='characters'
        autoCorrect={false}
      />
    </FormScreen>
  );
}
