import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { useLayout } from '../../hooks/useLayout';
import { colors, space, TOUCH_TARGET } from '../../styles/theme';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import Card from './Card';
import Column from './Column';
import Footer from './Footer';
import Row from './Row';
import Scroll from './Scroll';

/**
 * A list (the children) with the chosen item's `detail`: beside it in landscape, under it in portrait and
 * in its place where room is short. In landscape, `onOpen` is given the first row of the paged query `list` whenever
 * nothing is open. Where opening has an effect, such as marking as read, give a `placeholder` instead.
 * The detail scrolls unless `fixed`.
 */
const SplitView = ({
  detail,
  detailTitle,
  detailAction,
  detailFooter,
  detailWidth = 380,
  list,
  placeholder,
  fixed,
  onOpen,
  onClose,
  children,
}) => {
  const { t } = useTranslation();
  const { isWide, isPhone, isShort } = useLayout();
  const hasDetail = Boolean(detail);
  const isUnder = hasDetail && !isWide;
  const opensItself = isWide && Boolean(list);
  const firstRow = list?.currentData?.pages[0].items[0];
  const awaitsRow = firstRow || (list?.isFetching && !list.currentData);

  const openFirstRow = useEffectEvent(() => onOpen(firstRow));
  useEffect(() => {
    if (opensItself && !hasDetail && firstRow) {
      openFirstRow();
    }
  }, [opensItself, hasDetail, firstRow]);

  useBackButton(useIsFocused() && isUnder, onClose);

  return (
    <Column grow gap={4} style={isWide && styles.abreast}>
      <Column
        grow={!isUnder}
        style={isUnder && (isPhone || isShort ? styles.hidden : styles.above)}
      >
        {children}
      </Column>
      {(hasDetail || (isWide && (placeholder || awaitsRow))) && (
        <Card
          padding={0}
          gap={0}
          style={isWide ? [styles.beside, { width: detailWidth }] : styles.below}
        >
          {hasDetail && (
            <Row style={styles.head}>
              <Text grow variant="heading" role="heading" aria-level={2} style={styles.title}>
                {detailTitle}
              </Text>
              {detailAction}
              {!opensItself && (
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('common.closeDetails')}
                  onPress={onClose}
                />
              )}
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
            <Footer padding={4} style={styles.footer}>
              {detailFooter}
            </Footer>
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
  above: { maxHeight: '38%' },
  below: { flex: 1 },
  head: {
    minHeight: TOUCH_TARGET + space(3),
    paddingTop: space(2),
    paddingBottom: space(1),
    paddingLeft: space(4),
    paddingRight: space(1),
  },
  title: { paddingVertical: space(2) },
  content: { paddingHorizontal: space(4), paddingTop: space(1), paddingBottom: space(4) },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
});

export default SplitView;
