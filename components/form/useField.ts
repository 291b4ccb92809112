import { useController, type ControllerRenderProps } from 'react-hook-form';

interface BoundField<T> extends Pick<ControllerRenderProps, 'onBlur'> {
  value: T;
  error?: string;
  onChange(value: T): void;
  /** Lets the form focus the first field that is wrong. */
  attach: ControllerRenderProps['ref'];
}

/** Binds a control to the surrounding form by name. */
export function useField<T>(name: string): BoundField<T> {
  const { field, fieldState } = useController({ name });
  const { value, onChange, onBlur, ref: attach } = field;
  return { value: value as T, onChange, onBlur, attach, error: fieldState.error?.message };
}
