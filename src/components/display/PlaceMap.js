import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useFormat } from '../../hooks/useFormat';
import { colors, radii } from '../../styles/theme';
import Column from '../layout/Column';
import Text from './Text';

const COORDINATE_PLACES = 5;

/**
 * A `point` (`{lat, lng}`) and an `area` (`{lat, lng, radiusM}`) on the map. With `onPick`, a tap gives a point.
 * The map cannot report that its tiles failed, so the same facts always stand under it as text.
 */
const PlaceMap = ({ point, area, onPick }) => {
  const { t } = useTranslation();
  const { MapView } = useDevice();
  const format = useFormat();
  // i18next would take a value named `lng` for the language.
  const [latitude, longitude] = [point.lat, point.lng].map(degrees =>
    format.number(degrees, COORDINATE_PLACES),
  );

  return (
    <Column gap={2}>
      {MapView && (
        <View aria-hidden style={styles.map}>
          <MapView point={point} area={area} color={colors.brandText} onPick={onPick} />
        </View>
      )}
      <Text variant="secondary">
        {t('common.place', { latitude, longitude, radius: format.number(area.radiusM) })}
      </Text>
    </Column>
  );
};

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.card, backgroundColor: colors.page, overflow: 'hidden' },
});

export default PlaceMap;
