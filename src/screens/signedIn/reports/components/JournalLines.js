import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';

const SIDES = ['debit', 'credit'];

/** Words (the children), and then a debit and a credit, which go under them at phone width. */
const Line = ({ textOf, variant, children }) => {
  const { isPhone } = useLayout();
  const Frame = isPhone ? Column : Row;

  return (
    <Frame gap={0}>
      <Column gap={0} grow={!isPhone}>
        {children}
      </Column>
      <Row grow={!isPhone}>
        {SIDES.map(side => (
          <Text key={side} variant={variant} align="right" style={styles.side}>
            {textOf(side)}
          </Text>
        ))}
      </Row>
    </Frame>
  );
};

/** Accounts with their debits and credits, under a title. */
const JournalLines = ({ title, subtitle, lines }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column gap={2} padding={4}>
      <Line variant="secondary" textOf={side => t(`reports.column.${side}`)}>
        <Text bold>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </Line>
      {lines.map(line => (
        <Line
          key={line.account}
          textOf={side => Number(line[side]) > 0 && format.money(line[side])}
        >
          <Text>{[line.code, t(`books.account.${line.account}`)].filter(Boolean).join(' · ')}</Text>
        </Line>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  side: { flex: 1 },
});

export default JournalLines;
