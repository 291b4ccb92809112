import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton, Tag } from '~/components/ui';
import { useOnline } from '~/hooks/useOnline';
import { usePalette } from '~/hooks/usePalette';
import { CloudOffIcon, Maximize2Icon } from '~/lib/icons';
import { useTrackPreview } from '../api/useTrackPreview';
import { TrackMap } from './TrackMap';

export function TrackCard({
  sessionId,
  onExpand,
}: {
  sessionId: string;
  onExpand(): void;
}): ReactNode {
  const preview = useTrackPreview(sessionId).data;
  const isOnline = useOnline();
  const palette = usePalette();
  return (
    <View
      role='group'
      aria-label='Track, coloured by speed'
      className='h-60 items-center justify-center overflow-hidden rounded-xl bg-water'
    >
      {preview && <TrackMap still preview={preview} />}
      {preview && (
        <IconButton
          label='Enlarge the map'
          icon={Maximize2Icon}
          className='absolute right-1 top-1'
          onPress={onExpand}
        />
      )}
      {!preview && isOnline && (
        <ActivityIndicator aria-label='Loading the track' color={palette.primary} />
      )}
      {!preview && !isOnline && (
        <Tag icon={CloudOffIcon} label='The track loads when you have signal' />
      )}
    </View>
  );
}
