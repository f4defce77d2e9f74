import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDistance } from 'geolib';
import { Platform } from 'react-native';
import GoogleMap from '../../src/device/GoogleMap';
import { colors } from '../../src/styles/theme';

// The library's own JavaScript runs, down to the native views.
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native/Libraries/ReactNative/UIManager', () => ({
  __esModule: true,
  default: { hasViewManagerConfig: name => name === 'AIRGoogleMap' },
}));

const AREA = { lat: 5.6037, lng: -0.1879, radiusM: 150 };
const POINT = { lat: 5.604, lng: -0.187 };

const nativeView = name => screen.UNSAFE_getByType(name);

describe.each([
  ['ios', 'RNMapsGoogleMapView', 'AIRGoogleMapCircle', 'RNMapsGoogleMarker'],
  ['android', 'RNMapsMapView', 'RNMapsCircle', 'RNMapsMarker'],
])('on %s', (os, map, circle, marker) => {
  const showMap = onPick => {
    jest.replaceProperty(Platform, 'OS', os);
    render(<GoogleMap point={POINT} area={AREA} color={colors.brandText} onPick={onPick} />);
    fireEvent(nativeView(map), 'mapReady');
  };
  const tap = handler =>
    nativeView(map).props[handler]({
      nativeEvent: { coordinate: { latitude: 5.61, longitude: -0.19 }, position: { x: 9, y: 9 } },
    });

  test('Google’s map shows the point, and the whole area with the streets showing through', () => {
    showMap();
    const { region } = nativeView(map).props;
    const { center, radius, fillColor } = nativeView(circle).props;
    const northEdge = { ...center, latitude: region.latitude + region.latitudeDelta / 2 };

    expect(nativeView(marker).props.coordinate).toEqual({ latitude: 5.604, longitude: -0.187 });
    expect([center, radius]).toEqual([{ latitude: 5.6037, longitude: -0.1879 }, 150]);
    expect(region).toMatchObject(center);
    expect(getDistance(center, northEdge)).toBe(225);
    expect(fillColor).toMatch(/^#[0-9a-f]{6}22$/i);
  });

  test.each(['onPress', 'onPoiClick'])('a tap reported by %s gives its point', handler => {
    const onPick = jest.fn();
    showMap(onPick);
    tap(handler);

    expect(onPick.mock.calls).toEqual([[{ lat: 5.61, lng: -0.19 }]]);
  });

  test('a map that is only shown ignores a tap', () => {
    showMap();

    expect(() => tap('onPress')).not.toThrow();
  });
});
