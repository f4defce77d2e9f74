import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import ProgressBar from '../feedback/ProgressBar';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** A bar chart on its side. Each of `bars` is `{key, label, size, figure, note, onPress}`. */
const BarList = ({ bars }) => {
  const longest = Math.max(...bars.map(bar => bar.size)) || 1;

  return bars.map(({ key, label, size, figure, note, onPress }) => (
    <Touchable key={key} onPress={onPress} style={styles.bar}>
      <Column grow gap={1}>
        <Row wrap justify="flex-end" style={styles.words}>
          <Text style={styles.label}>{label}</Text>
          {note && <Text variant="secondary">{note}</Text>}
          <Text bold>{figure}</Text>
        </Row>
        <View aria-hidden>
          <ProgressBar share={size / longest} />
        </View>
      </Column>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  ));
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space(2), minHeight: TOUCH_TARGET },
  words: { rowGap: 0 },
  label: { flexGrow: 1 },
});

export default BarList;
