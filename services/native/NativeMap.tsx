import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type MapMarker as MarkerHandle,
  type Region as NativeRegion,
} from 'react-native-maps';
import type { Position, Region } from '~/domain/geo';
import type { MapMarker, MapViewProps } from '../mapView';

const CENTRE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

function toNative(region: Region): NativeRegion {
  return { ...toLatLng(region), latitudeDelta: region.latSpan, longitudeDelta: region.lonSpan };
}

function Pin({ marker }: { marker: MapMarker }): ReactNode {
  const handle = useRef<MarkerHandle>(null);
  return (
    <Marker
      ref={handle}
      coordinate={toLatLng(marker)}
      anchor={CENTRE}
      zIndex={marker.zIndex}
      accessibilityLabel={marker.label}
      // Tracking would redraw every marker on every frame; once, after layout, is enough.
      tracksViewChanges={false}
      onPress={marker.onPress}
    >
      <View collapsable={false} onLayout={() => handle.current?.redraw()}>
        {marker.content}
      </View>
    </Marker>
  );
}

export function NativeMap({
  ref,
  initialRegion,
  markers,
  lines,
  still,
  onRegionChange,
}: MapViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const scheme = useColorScheme();
  useImperativeHandle(
    ref,
    () => ({ moveTo: region => map.current?.animateToRegion(toNative(region)) }),
    [],
  );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toNative(initialRegion)}
      userInterfaceStyle={scheme === 'dark' ? 'dark' : 'light'}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={({ latitude, longitude, latitudeDelta, longitudeDelta }) =>
        // Android reports a negative span across the antimeridian.
        onRegionChange?.({
          lat: latitude,
          lon: longitude,
          latSpan: latitudeDelta,
          lonSpan: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
        })
      }
    >
      {lines?.map(({ key, points, colors, width }, zIndex) => (
        <Polyline
          key={key}
          coordinates={points.map(toLatLng)}
          strokeColors={colors}
          strokeWidth={width}
          zIndex={zIndex}
        />
      ))}
      {markers?.map(marker => (
        <Pin key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
