import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useOnline } from '../../hooks/useOnline';
import { space } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Badge from '../display/Badge';
import Text from '../display/Text';
import Row from './Row';

const TitleBar = ({ title, subtitle, badge, action }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(state => state.routes[0].key !== route.key);
  const isOnline = useOnline();
  const { gutter } = useLayout();

  return (
    <Row wrap justify="space-between" style={[styles.bar, { paddingHorizontal: space(gutter) }]}>
      <Row gap={1} style={styles.words}>
        {isPushed && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            style={styles.back}
          />
        )}
        <Row wrap style={styles.words}>
          <Text variant="title" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle && <Text tone="muted">{subtitle}</Text>}
          {badge}
          {!isOnline && <Badge tone="caution" label={t('common.noConnection')} />}
        </Row>
      </Row>
      {action && <Row wrap>{action}</Row>}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: 68, paddingVertical: space(2.5), alignContent: 'center' },
  words: { flexShrink: 1, rowGap: 0 },
  back: { marginLeft: -space(3) },
});

export default TitleBar;
