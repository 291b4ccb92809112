import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Row, Rows, Switch } from '../ui';
import { useField } from './useField';

interface SwitchFieldProps {
  name: string;
  label: string;
  hint: string;
  icon?: LucideIcon;
}

export function SwitchField({ name, label, hint, icon }: SwitchFieldProps): ReactNode {
  const { value, onChange } = useField<boolean>(name);
  return (
    <Rows>
      <Row
        title={label}
        detail={hint}
        icon={icon}
        controls={<Switch label={label} checked={value} onChange={onChange} />}
      />
    </Rows>
  );
}
