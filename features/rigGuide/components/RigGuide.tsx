import { useState, type ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { Section } from '~/components/Screen';
import { Card, Segmented, Text, type Option } from '~/components/ui';
import type { Discipline } from '~/domain/discipline';
import type { Wind } from '~/domain/rigCall/call';
import { bandOf, type FoilFilter } from '~/domain/rigGuide/sizeTally';
import { guideRows, SESSIONS_PER_ROW } from '~/domain/rigGuide/table';
import { DisciplineSwitch } from '~/features/account';
import { ChartColumnIcon } from '~/lib/icons';
import { useGuide } from '../api/useGuide';
import { useAdvisor } from '../hooks/useAdvisor';
import { GuideTable } from './GuideTable';
import { RigCallCard } from './RigCallCard';

const FILTERS: Option<FoilFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'fin', label: 'Fin' },
  { value: 'foil', label: 'Foil' },
];
const FIRST_TRY_KN = 18;

interface RigGuideProps {
  spotId: string;
  windNow: Wind | null;
  discipline: Discipline;
  onDisciplineChange(discipline: Discipline): void;
}

export function RigGuide({
  spotId,
  windNow,
  discipline,
  onDisciplineChange,
}: RigGuideProps): ReactNode {
  const guide = useGuide(spotId);
  const [chosen, setFilter] = useState<FoilFilter>('all');
  const [triedKn, setTriedKn] = useState<number | null>(null);
  const filter = discipline === 'wing' ? 'all' : chosen;
  const advisor = useAdvisor(spotId, discipline, filter === 'all' ? undefined : filter === 'foil');
  const wind = triedKn === null && windNow ? windNow : { windKn: triedKn ?? FIRST_TRY_KN };
  const rows = guideRows(guide.data?.sizes ?? {}, discipline, filter);

  return (
    <>
      <RigCallCard
        advisor={advisor}
        guideKnown={!!guide.data}
        wind={wind}
        trying={wind !== windNow}
        onTry={setTriedKn}
        onBackToNow={windNow ? () => setTriedKn(null) : undefined}
      />
      <Section
        title='What riders use'
        action={
          discipline !== 'wing' && (
            <Segmented label='Fin or foil' options={FILTERS} value={filter} onChange={setFilter} />
          )
        }
      >
        <Loaded of={guide}>
          {() =>
            rows.length ? (
              <GuideTable rows={rows} currentBand={bandOf(wind.windKn)} />
            ) : (
              <Card className='py-0'>
                <EmptyState
                  icon={ChartColumnIcon}
                  title='Not enough data'
                  text={`A wind band shows its size after ${SESSIONS_PER_ROW} ${discipline} sessions here. Yours can be the first.`}
                />
              </Card>
            )
          }
        </Loaded>
      </Section>
      <DisciplineSwitch value={discipline} onChange={onDisciplineChange} />
      {rows.length > 0 && (
        <Text variant='caption'>
          The bar spans the middle half of the sizes logged. Sessions come from riders, some
          recorded on Garmin devices.
        </Text>
      )}
    </>
  );
}
