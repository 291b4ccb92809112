import type { ReactNode } from 'react';
import { SpeedChart } from '~/components/chart/SpeedChart';
import { Section } from '~/components/Screen';
import { Card, Row, Rows, Tag, Text } from '~/components/ui';
import type { Session } from '~/domain/session';
import type { TrackInfo } from '~/domain/track/stats';
import { speedFigure, UNIT_SYMBOLS } from '~/domain/units';
import { usePlace } from '~/features/spot';
import { useUnit } from '~/hooks/useUnit';
import { formatAxisTimes, plural } from '~/lib/format';
import { InfoIcon } from '~/lib/icons';
import { useTrackPreview } from '../api/useTrackPreview';

export function TrackSpeeds({ session, track }: { session: Session; track: TrackInfo }): ReactNode {
  const unit = useUnit();
  const { timeZone } = usePlace(session.spotId);
  const preview = useTrackPreview(session.id).data;
  const records = [
    { title: '10 seconds', knots: track.best10sKn },
    { title: '500 m', knots: track.best500mKn },
    { title: 'Nautical mile', knots: track.nauticalMileKn },
    {
      title: 'Alpha 500',
      knots: session.alpha500Kn,
      detail: track.alphaLengthM
        ? `A run of ${track.alphaLengthM} m, drawn bold on the map`
        : 'No run of 500 m ended near its start',
    },
    { title: 'Racing alpha', knots: track.racingAlphaKn, detail: '250 to 500 m' },
  ];
  return (
    <Section title={`Speed, ${UNIT_SYMBOLS[unit]}`}>
      {preview && (
        <Card className='pl-1.5'>
          <SpeedChart
            label='Chart of speed over the session'
            speedsKn={preview.speedsKn}
            timeLabels={formatAxisTimes(session, timeZone)}
          />
        </Card>
      )}
      <Rows>
        {records.map(({ knots, ...row }) => (
          <Row
            key={row.title}
            {...row}
            trailing={
              <Text variant='heading' tabular>
                {knots === null ? '–' : speedFigure(knots, unit, 1)}
              </Text>
            }
          />
        ))}
      </Rows>
      {track.glitchCount > 0 && (
        <Tag
          icon={InfoIcon}
          label={`${plural(track.glitchCount, 'point')} dropped as GPS glitches`}
        />
      )}
    </Section>
  );
}
