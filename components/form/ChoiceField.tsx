import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { Chips, type Option } from '../ui';
import { Field } from './Field';
import { useField } from './useField';

interface ChoiceFieldProps<T> {
  name: string;
  label: string;
  hint?: string;
  fillsRow?: boolean;
  options: readonly Option<T>[];
}

/** One of the options, or any number of them where the field holds a list. */
export function ChoiceField<T>({ name, label, hint, ...chips }: ChoiceFieldProps<T>): ReactNode {
  const { value, error, onChange } = useField<T | T[]>(name);
  const multiple = Array.isArray(value);
  return (
    <Field label={label} hint={hint} error={error}>
      <Chips
        label={label}
        {...chips}
        multiple={multiple}
        picked={multiple ? value : [value]}
        onPress={pressed => onChange(multiple ? xor(value, [pressed]) : pressed)}
      />
    </Field>
  );
}
