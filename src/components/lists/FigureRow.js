import { StyleSheet, View } from 'react-native';
import { colors, space, TOUCH_TARGET } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';

/** A dense row for a detail pane: words at the left, then badges (the children) and a figure. */
const FigureRow = ({ title, subtitle, figure, icon, children, ...touchable }) => {
  const Body = touchable.onPress ? Touchable : View;

  return (
    <Body {...touchable} style={styles.row}>
      <Column grow gap={0} style={styles.words}>
        <Text>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Column>
      <Column gap={1} align="flex-end">
        {children}
      </Column>
      {figure ? <Text bold>{figure}</Text> : null}
      {icon && <Icon name={icon} size={20} tone="muted" />}
    </Body>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space(2),
    minHeight: TOUCH_TARGET,
    paddingVertical: space(2),
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  words: { minWidth: space(22) },
});

export default FigureRow;
