import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { colors, space } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Scroll from './Scroll';

const useBackButton = onBack =>
  useFocusEffect(
    useCallback(() => {
      const handle = () => {
        onBack();
        return true;
      };
      return onBack && Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', handle).remove
        : undefined;
    }, [onBack]),
  );

/**
 * A list (the children) with the chosen item's `detail`: beside it in landscape, under it in portrait and
 * in its place on a phone. `placeholder` fills the landscape pane while nothing is chosen.
 * The detail scrolls unless `fixed`.
 */
const SplitView = ({
  detail,
  detailTitle,
  detailFooter,
  detailWidth = 380,
  placeholder,
  fixed,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { isWide, isPhone } = useLayout();
  const hasDetail = Boolean(detail);

  useBackButton(hasDetail && !isWide ? onClose : undefined);

  return (
    <Column grow gap={4} style={isWide && styles.abreast}>
      <Column grow style={isPhone && hasDetail && styles.hidden}>
        {children}
      </Column>
      {(isWide || hasDetail) && (
        <Card
          padding={0}
          gap={0}
          style={isWide ? [styles.beside, { width: detailWidth }] : styles.below}
        >
          {hasDetail && (
            <Row style={styles.head}>
              <Text grow variant="heading" role="heading" aria-level={2}>
                {detailTitle}
              </Text>
              <IconButton
                icon="close"
                tone="muted"
                label={t('common.closeDetails')}
                onPress={onClose}
              />
            </Row>
          )}
          {fixed ? (
            <Column grow style={styles.content}>
              {detail || placeholder}
            </Column>
          ) : (
            <Scroll contentStyle={styles.content}>{detail || placeholder}</Scroll>
          )}
          {hasDetail && detailFooter && (
            <Row wrap padding={4} justify="flex-end" style={styles.footer}>
              {detailFooter}
            </Row>
          )}
        </Card>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  abreast: { flexDirection: 'row' },
  hidden: { display: 'none' },
  beside: { maxWidth: '70%' },
  below: { flex: 2 },
  head: { paddingTop: space(1), paddingLeft: space(4), paddingRight: space(1) },
  content: { paddingHorizontal: space(4), paddingTop: space(2), paddingBottom: space(4) },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
});

export default SplitView;
