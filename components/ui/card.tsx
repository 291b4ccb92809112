import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { classes } from '~/lib/classes';

/** For what floats over the map. */
export const FLOATING: ViewStyle = { boxShadow: '0 2px 10px rgba(9, 9, 11, 0.16)' };

export function Card({ className, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={classes('rounded-xl border border-border bg-card p-3.5', className)}
      {...props}
    />
  );
}

function Divider(): ReactNode {
  return <View className='h-px bg-border' />;
}

/** A card of a few rows, with a line between each two. */
export function Rows({
  children,
  className,
}: Pick<ViewProps, 'children' | 'className'>): ReactNode {
  return (
    <Card className={classes('py-0', className)}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a long list, drawn so that the rows together look like `Rows`. */
export function RowSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <View
      className={classes(
        'border-x border-border bg-card px-3.5',
        first && 'rounded-t-xl border-t',
        last && 'rounded-b-xl border-b',
      )}
    >
      {!first && <Divider />}
      {children}
    </View>
  );
}
