import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ChoiceField, FormScreen, TextField } from '~/components/form';
import { optionsOf } from '~/components/ui';
import { DISCIPLINE_NAMES, DISCIPLINES } from '~/domain/discipline';
import { SPEED_UNITS, UNIT_NAMES } from '~/domain/units';
import { profileFormSchema, type ProfileValues } from '../model/profileForm';

interface ProfileFormProps {
  /** Left out during onboarding. */
  profile?: ProfileValues;
  /** A field bound to `homeSpotId`. */
  homeSpotField: ReactNode;
  children?: ReactNode;
  onSubmit(values: ProfileValues): Promise<unknown>;
}

const ONBOARDING = {
  top: true,
  title: 'About you',
  subtitle: 'So that the rig call fits you, not an average rider.',
};

export function ProfileForm({
  profile,
  homeSpotField,
  onSubmit,
  children,
}: ProfileFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      weightKg: String(profile?.weightKg ?? ''),
      disciplines: profile?.disciplines ?? [],
      homeSpotId: profile?.homeSpotId ?? null,
      units: profile?.units ?? 'kn',
    },
  });
  return (
    <FormScreen
      {...(profile ? { title: 'Profile' } : ONBOARDING)}
      form={form}
      submit={{ label: profile ? 'Save' : 'Continue' }}
      onSubmit={onSubmit}
    >
      <TextField
        name='displayName'
        label='Display name'
        hint='Other riders see this.'
        autoComplete='name'
        autoCapitalize='words'
      />
      <TextField name='weightKg' label='Weight' unit='kg' hint='Only you see this.' />
      <ChoiceField
        name='disciplines'
        label='Disciplines'
        hint='Pick your main one first.'
        options={optionsOf(DISCIPLINES, DISCIPLINE_NAMES)}
      />
      {homeSpotField}
      {!profile && (
        <ChoiceField
          name='units'
          label='Wind and speed in'
          options={optionsOf(SPEED_UNITS, UNIT_NAMES)}
        />
      )}
      {children}
    </FormScreen>
  );
}
