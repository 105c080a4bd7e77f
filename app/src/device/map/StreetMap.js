import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '../../theme';
import { MapLabel } from './MapLabel';
import { MapSymbol } from './MapSymbol';

// The map is this much larger than what it shows, to leave room for markers.
const ZOOM_OUT = 2;
const SYMBOL_BOX = 80;
const CENTRED = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const regionOf = ({ centre, metersHigh, metersWide, metersPer }) => ({
  ...toCoordinate(centre),
  latitudeDelta: Math.min((ZOOM_OUT * metersHigh) / metersPer.lat, 180),
  longitudeDelta: Math.min((ZOOM_OUT * metersWide) / metersPer.lng, 360),
});

export const StreetMap = ({ scene, size, labels }) => {
  const { colors, mode } = useTheme();
  const position = scene.markers.find(({ kind }) => kind === 'position')?.point;

  return (
    <MapView
      style={size}
      region={regionOf(scene)}
      userInterfaceStyle={mode}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      {scene.path.length > 1 && (
        <Polyline
          coordinates={scene.path.map(toCoordinate)}
          strokeColor={colors.accent}
          strokeWidth={4}
        />
      )}
      {position?.accuracy > 0 && (
        <Circle
          center={toCoordinate(position)}
          radius={position.accuracy}
          strokeColor={colors.accent}
          fillColor={`${colors.accent}26`}
        />
      )}
      {scene.markers.map(({ kind, point }) => (
        <Marker key={kind} coordinate={toCoordinate(point)} anchor={CENTRED}>
          <View collapsable={false}>
            <Svg width={SYMBOL_BOX} height={SYMBOL_BOX}>
              <MapSymbol kind={kind} x={SYMBOL_BOX / 2} y={SYMBOL_BOX / 2} />
            </Svg>
            <MapLabel x={SYMBOL_BOX / 2} y={SYMBOL_BOX - 16}>
              {labels[kind]}
            </MapLabel>
          </View>
        </Marker>
      ))}
    </MapView>
  );
};
