import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { classes } from '~/lib/classes';

const look = cva('text-foreground', {
  variants: {
    variant: {
      hero: 'font-bold text-4xl tracking-tight',
      display: 'font-bold text-2xl tracking-tight',
      title: 'font-semibold text-xl',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'font-normal text-base',
      label: 'font-semibold text-sm text-subtle',
      caption: 'font-normal text-sm text-subtle',
    },
  },
  defaultVariants: { variant: 'body' },
});

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps, VariantProps<typeof look> {
  tabular?: boolean;
}

export function Text({ variant, tabular, className, ...props }: TextProps): ReactNode {
  const large = variant === 'hero' || variant === 'display' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={large ? 1.4 : 2}
      style={tabular && TABULAR}
      className={classes(look({ variant }), className)}
      {...props}
    />
  );
}
