import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { Body, Screen } from '~/components/Screen';
import { Button } from '~/components/ui';
import { useQuestion } from '~/components/useQuestion';
import { DISCIPLINES } from '~/domain/discipline';
import { pieceName, type Gear } from '~/domain/gear';
import { QuiverGroups, removeGear, useQuiver } from '~/features/gear';
import { WindRanges } from '~/features/rigGuide';
import { useRider } from '~/hooks/useRider';
import { LayersIcon, PlusIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

export function QuiverScreen(): ReactNode {
  const { navigate } = useRoutes();
  const { outbox } = useRider();
  const [ask, question] = useQuestion();

  function askToDelete(item: Gear): void {
    const name = pieceName(item);
    ask({
      title: `Delete ${name}?`,
      text: 'Your sessions keep its name and size.',
      yes: 'Delete',
      onYes: () => outbox.add(removeGear, { id: item.id, name }),
    });
  }

  return (
    <Screen
      top
      title='Quiver'
      actions={
        <Button
          label='Add gear'
          icon={PlusIcon}
          size='small'
          onPress={() => navigate('GearEditor')}
        />
      }
    >
      <Body>
        <Loaded of={useQuiver()}>
          {quiver =>
            quiver.length ? (
              <>
                {DISCIPLINES.map(discipline => (
                  <WindRanges key={discipline} discipline={discipline} />
                ))}
                <QuiverGroups
                  quiver={quiver}
                  onEdit={({ id }) => navigate('GearEditor', { gearId: id })}
                  onDelete={askToDelete}
                />
              </>
            ) : (
              <EmptyState
                icon={LayersIcon}
                title='Your quiver is empty'
                text='Rigcall picks what to rig from the gear that you own.'
                action={{
                  label: 'Add your first board',
                  onPress: () => navigate('GearEditor', { type: 'board' }),
                }}
              />
            )
          }
        </Loaded>
      </Body>
      {question}
    </Screen>
  );
}
