import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp, type Range } from '~/domain/number';

const THUMB = 24;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends Range {
  label: string;
  value: number;
  valueText: string;
  step?: number;
  onChange(value: number): void;
  /** Fills the track. */
  children?: ReactNode;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  children,
}: SliderProps): ReactNode {
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB);
  const shown = clamp(value, { min, max });
  const moveTo = (next: number): void =>
    onChange(clamp(Math.round(next / step) * step, { min, max }));
  const follow = ({ x }: { x: number }): void =>
    moveTo(min + ((x - THUMB / 2) / travel) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-16, 16]).onUpdate(follow),
    Gesture.Tap().runOnJS(true).onEnd(follow),
  );

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View
        accessible
        collapsable={false}
        role='slider'
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(shown)}
        aria-valuetext={valueText}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(shown + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className='h-12 justify-center'
      >
        <View className='h-2 overflow-hidden rounded-full bg-border'>{children}</View>
        <View
          className='absolute h-6 w-6 rounded-full border-2 border-primary bg-pin-edge'
          style={{ left: ((shown - min) / (max - min)) * travel }}
        />
      </View>
    </GestureDetector>
  );
}
