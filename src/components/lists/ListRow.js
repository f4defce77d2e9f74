import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../styles/theme';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';

/**
 * `leading` and `trailing` are part of what is tapped. Buttons of the row's own go in `action`.
 * `selected` marks the row whose detail is open, and `current` the one that a picker would replace.
 */
const ListRow = ({
  title,
  subtitle,
  leading,
  trailing,
  action,
  selected,
  current,
  roomy,
  onPress,
  children,
  ...props
}) => {
  const Body = onPress ? Touchable : View;

  return (
    <Row gap={0} style={(selected || current) && styles.selected}>
      <Body
        aria-current={current}
        onPress={onPress}
        style={[styles.body, roomy && styles.roomy]}
        {...props}
      >
        {leading}
        <Column grow gap={0.5}>
          <Text bold>{title}</Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {children}
        </Column>
        {current && <Icon name="check" tone="brand" />}
        {trailing}
      </Body>
      {action && (
        <Row gap={2} style={styles.action}>
          {action}
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(3),
    minHeight: 56,
    paddingHorizontal: space(4),
    paddingVertical: space(2.5),
  },
  roomy: { paddingVertical: space(4) },
  action: { paddingRight: space(4), paddingVertical: space(2) },
  selected: { backgroundColor: colors.brandTint },
});

export default ListRow;
