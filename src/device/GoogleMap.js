import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

const METRES_PER_DEGREE = 111320;
const RADII_IN_VIEW = 3;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const GoogleMap = ({ point, area, color, onPick }) => {
  const span = (area.radiusM * RADII_IN_VIEW) / METRES_PER_DEGREE;
  const pick = ({ nativeEvent: { coordinate } }) =>
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      region={{ ...toCoordinate(area), latitudeDelta: span, longitudeDelta: span }}
      toolbarEnabled={false}
      onPress={pick}
      // A tap on a named place, such as the pharmacy itself, is reported apart.
      onPoiClick={pick}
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
