import type { ReactNode } from 'react';
import { Input, type InputProps } from '../ui';
import { Field } from './Field';
import { useField } from './useField';

interface TextFieldProps extends InputProps {
  name: string;
  hint?: string;
}

/** A field with a unit holds a number, and gets the decimal keypad. */
export function TextField({ name, hint, className, ...props }: TextFieldProps): ReactNode {
  const { value, error, onChange, onBlur, attach } = useField<string>(name);
  return (
    <Field label={props.label} hint={hint} error={error} className={className}>
      <Input
        ref={attach}
        value={value}
        invalid={!!error}
        inputMode={props.unit ? 'decimal' : 'text'}
        onChangeText={onChange}
        onBlur={onBlur}
        {...props}
      />
    </Field>
  );
}
