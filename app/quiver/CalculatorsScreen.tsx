import type { ReactNode } from 'react';
import { Body, Screen } from '~/components/Screen';
import { Calculators } from '~/features/calculator';

export function CalculatorsScreen(): ReactNode {
  return (
    <Screen title='Calculators'>
      <Body>
        <Calculators />
      </Body>
    </Screen>
  );
}
