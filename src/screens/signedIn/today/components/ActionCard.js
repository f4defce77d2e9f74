import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, IconButton, IconTile, Row, Text } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';

const ActionCard = ({ card: { icon, tone, title, subtitle, button, otherButton, onDismiss } }) => {
  const { scaled } = useLayout();
  const { t } = useTranslation();

  return (
    <Card role="group" aria-label={title} padding={4.5}>
      <Row wrap justify="flex-end">
        <Row gap={4} style={[styles.words, { flexBasis: scaled(280) }]}>
          <IconTile icon={icon} tone={tone} />
          <Column grow gap={0.5}>
            <Text variant="heading">{title}</Text>
            {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
          </Column>
        </Row>
        <Row wrap gap={4} justify="flex-end">
          {onDismiss && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('today.dismiss')}
              accessibilityHint={title}
              onPress={onDismiss}
            />
          )}
          {otherButton && <Button kind="link" accessibilityHint={title} {...otherButton} />}
          <Button accessibilityHint={title} style={styles.button} {...button} />
        </Row>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: '100%' },
  button: { minWidth: 108 },
});

export default ActionCard;
