import { useState, type ReactNode } from 'react';
import { Field, useField } from '~/components/form';
import { IconButton, Row, Rows } from '~/components/ui';
import type { Position } from '~/domain/geo';
import { placeLine } from '~/domain/spot/spot';
import { MapPinIcon, XIcon } from '~/lib/icons';
import { useSpots } from '../hooks/useSpots';
import { SpotSearchSheet } from './SpotSearchSheet';

interface SpotPickerProps {
  label: string;
  optional?: boolean;
  around?: Position;
  value: string | null;
  onChange(spotId: string | null): void;
}

export function SpotPicker({
  label,
  optional,
  around,
  value,
  onChange,
}: SpotPickerProps): ReactNode {
  const spot = useSpots().find(value);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Rows>
        <Row
          icon={MapPinIcon}
          title={spot?.name ?? 'Pick a spot'}
          detail={spot && placeLine(spot)}
          controls={
            optional &&
            spot && (
              <IconButton
                label='Clear spot'
                icon={XIcon}
                color='subtle'
                onPress={() => onChange(null)}
              />
            )
          }
          onPress={() => setOpen(true)}
        />
      </Rows>
      {open && (
        <SpotSearchSheet
          title={label}
          around={around}
          onPick={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface SpotFieldProps extends Omit<SpotPickerProps, 'value' | 'onChange'> {
  name: string;
  hint?: string;
}

export function SpotField({ name, hint, ...picker }: SpotFieldProps): ReactNode {
  const { value, error, onChange } = useField<string | null>(name);
  return (
    <Field
      label={picker.optional ? `${picker.label} (optional)` : picker.label}
      hint={hint}
      error={error}
    >
      <SpotPicker {...picker} value={value} onChange={onChange} />
    </Field>
  );
}
