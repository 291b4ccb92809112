import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { SpeedChart } from '~/components/chart/SpeedChart';
import { Y_AXIS_WIDTH } from '~/components/chart/useChartLayout';
import { Field, FormScreen } from '~/components/form';
import { Loaded } from '~/components/Loaded';
import { Button, Card, Slider } from '~/components/ui';
import { clamp, type Range } from '~/domain/number';
import type { Session, Span } from '~/domain/session';
import type { TrackInfo } from '~/domain/track/stats';
import { usePlace } from '~/features/spot';
import { formatAxisTimes, formatClock, formatDuration } from '~/lib/format';
import { useTrackPreview } from '../api/useTrackPreview';

const SLIDER_STEP_COUNT = 240;

interface TrimFormProps {
  session: Session;
  track: TrackInfo;
  onSubmit(span: Span): Promise<unknown>;
}

export function TrimForm({ session, track, onSubmit }: TrimFormProps): ReactNode {
  const { timeZone } = usePlace(session.spotId);
  const preview = useTrackPreview(session.id);
  const recorded = { start: track.recordedStart, end: track.recordedEnd };
  const form = useForm<Span>({ defaultValues: { start: session.start, end: session.end } });
  const [start, end] = useWatch({ control: form.control, name: ['start', 'end'] });
  const stepMs = (recorded.end - recorded.start) / SLIDER_STEP_COUNT;

  function renderSlider(
    name: keyof Span,
    label: string,
    instant: number,
    bounds: Range,
  ): ReactNode {
    const clock = formatClock(instant, timeZone);
    const setStep = (step: number): void =>
      form.setValue(name, Math.round(clamp(recorded.start + step * stepMs, bounds)));
    return (
      <Field label={`${label} · ${clock}`}>
        <Slider
          label={label}
          min={0}
          max={SLIDER_STEP_COUNT}
          value={(instant - recorded.start) / stepMs}
          valueText={clock}
          onChange={setStep}
        />
      </Field>
    );
  }

  return (
    <FormScreen
      leavesFreely
      title='Trim track'
      subtitle='The whole recording is kept, so you can undo this'
      form={form}
      submit={{ label: `Keep ${formatDuration(end - start)}` }}
      onSubmit={onSubmit}
    >
      <Loaded of={preview}>
        {loaded =>
          loaded && (
            <Card className='pl-1.5'>
              <View>
                <SpeedChart
                  label='Chart of speed over the whole recording'
                  speedsKn={loaded.untrimmedSpeedsKn}
                  timeLabels={formatAxisTimes(recorded, timeZone)}
                />
                <View
                  className='absolute bottom-4 right-0 top-0 flex-row'
                  style={{ left: Y_AXIS_WIDTH }}
                >
                  <View className='bg-card opacity-80' style={{ flex: start - recorded.start }} />
                  <View className='border-x-2 border-primary' style={{ flex: end - start }} />
                  <View className='bg-card opacity-80' style={{ flex: recorded.end - end }} />
                </View>
              </View>
            </Card>
          )
        }
      </Loaded>
      {renderSlider('start', 'Start', start, { min: recorded.start, max: end - stepMs })}
      {renderSlider('end', 'End', end, { min: start + stepMs, max: recorded.end })}
      <Button
        label='Use the whole recording'
        variant='outline'
        onPress={() => form.reset(recorded)}
      />
    </FormScreen>
  );
}
