import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { colors, space } from '../../styles/theme';
import IconTile from '../display/IconTile';
import Text from '../display/Text';
import Column from '../layout/Column';
import Row from '../layout/Row';
import { STATUS_LOOKS } from './statusLooks';

const OrderTimeline = ({ order: { timeline } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column gap={0} role="list">
      {timeline.map(({ version, status, step, reason, staffName, at }, index) => {
        const isFollowed = index < timeline.length - 1;
        return (
          <Row key={version} accessible role="listitem" align="stretch">
            <Column gap={0} align="center">
              <IconTile {...STATUS_LOOKS[status]} size={40} />
              {isFollowed && <View style={styles.thread} />}
            </Column>
            <Column grow gap={0.5} style={isFollowed && styles.spaced}>
              <Text bold>{t(`orders.status.${status}`)}</Text>
              <Text>{t(`orders.step.${step}`)}</Text>
              {reason ? <Text>{t('orderQueue.quoted', { words: reason })}</Text> : null}
              <Text variant="secondary">
                {[format.recent(at), staffName].filter(Boolean).join(' · ')}
              </Text>
            </Column>
          </Row>
        );
      })}
    </Column>
  );
};

const styles = StyleSheet.create({
  thread: { flex: 1, width: 2, backgroundColor: colors.outline },
  spaced: { paddingBottom: space(4) },
});

export default OrderTimeline;
