import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const METRES_PER_DEGREE = 111320;
const RADII_IN_VIEW = 3;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const GoogleMap = ({ point, area, color, onPick }) => {
  const span = (area.radiusM * RADII_IN_VIEW) / METRES_PER_DEGREE;

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...toCoordinate(area), latitudeDelta: span, longitudeDelta: span }}
      toolbarEnabled={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={toCoordinate(area)}
        radius={area.radiusM}
        strokeColor={color}
        fillColor={`${color}22`}
      />
      <Marker coordinate={toCoordinate(point)} />
    </MapView>
  );
};

export default GoogleMap;
