import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Button, Column, Icon, Row, Text } from '../../../../components';

const nameOf = ({ name, apartFrom }, t) =>
  apartFrom.length > 0 ? t('checks.apartFrom', { name, substances: apartFrom.join(', ') }) : name;

const linesOf = ({ unchecked, allergiesAsked }, t) => {
  const list = (key, entries) =>
    entries.length > 0 && t(key, { names: entries.map(entry => nameOf(entry, t)).join(', ') });
  const allergies = unchecked.filter(entry => entry.kind === 'allergy');
  const medicines = unchecked.filter(entry => entry.kind !== 'allergy');

  return [
    { tone: 'caution', words: !allergiesAsked && t('checks.allergiesNotAsked') },
    { tone: 'caution', words: list('checks.allergyNotChecked', allergies) },
    {
      tone: medicines.some(entry => entry.kind === 'product') ? 'caution' : 'muted',
      words: list('checks.notChecked', medicines),
    },
  ].filter(line => line.words);
};

/** What the checks could not recognise, or that they have not run. Without it, no alert would read as all clear. */
const NotChecked = ({ checks }) => {
  const { t } = useTranslation();
  if (checks.error) {
    return (
      <Banner
        tone="caution"
        title={t('checks.failed')}
        message={checks.error.message}
        action={<Button kind="link" label={t('common.retry')} onPress={checks.refetch} />}
      />
    );
  }
  if (checks.isWaiting) {
    return <Text variant="secondary">{t('checks.running')}</Text>;
  }
  const lines = checks.answer ? linesOf(checks.answer, t) : [];

  return (
    lines.length > 0 && (
      <Column gap={1} role="status" style={styles.lines}>
        {lines.map(({ tone, words }) => (
          <Row key={words} gap={2}>
            <Icon name="help-circle-outline" size={20} tone={tone} />
            <Text variant="secondary" tone={tone} bold={tone === 'caution'}>
              {words}
            </Text>
          </Row>
        ))}
      </Column>
    )
  );
};

const styles = StyleSheet.create({
  lines: { flexShrink: 1 },
});

export default NotChecked;
