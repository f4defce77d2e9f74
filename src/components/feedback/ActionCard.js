import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import IconTile from '../display/IconTile';
import Text from '../display/Text';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Row from '../layout/Row';

const Face = memo(
  ({ icon, tone, title, figure, subtitle, label, otherLabel, onPress, onOther, onDismiss }) => {
    const { scaled } = useLayout();
    const { t } = useTranslation();

    return (
      <Card role="group" aria-label={title} padding={4.5}>
        <Row wrap justify="flex-end">
          <Row gap={4} style={[styles.words, { flexBasis: scaled(280) }]}>
            <IconTile icon={icon} tone={tone} />
            <Column grow gap={0.5}>
              <Text variant="heading">{title}</Text>
              {figure && <Text variant="title">{figure}</Text>}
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
            {otherLabel && (
              <Button kind="link" accessibilityHint={title} label={otherLabel} onPress={onOther} />
            )}
            <Button accessibilityHint={title} style={styles.button} {...{ label, onPress }} />
          </Row>
        </Row>
      </Card>
    );
  },
);

// Today works all its cards out anew when one changes, so each is drawn again only if it reads differently.
const ActionCard = ({
  card: { icon, tone, title, figure, subtitle, button, otherButton, onDismiss },
}) => {
  const dismiss = useLatestCallback(onDismiss);

  return (
    <Face
      {...{ icon, tone, title, figure, subtitle }}
      label={button.label}
      otherLabel={otherButton?.label}
      onPress={useLatestCallback(button.onPress)}
      onOther={useLatestCallback(otherButton?.onPress)}
      onDismiss={onDismiss && dismiss}
    />
  );
};

const styles = StyleSheet.create({
  words: { flexGrow: 1, maxWidth: '100%' },
  button: { minWidth: 124 },
});

export default ActionCard;
