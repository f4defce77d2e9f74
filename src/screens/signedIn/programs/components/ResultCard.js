import { describeResult } from '@ambervial/domain/programs/describeResult';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, Row, Text } from '../../../../components';
import { space } from '../../../../styles/theme';
import Figure from '../../readings/components/Figure';
import { useReadingWords } from '../../readings/useReadingWords';
import EvidenceSheet from './EvidenceSheet';
import ResultChart from './ResultChart';
import StatusBadge from './StatusBadge';

/** A program's result, with the way to its evidence. `onOpen` adds the way to the program itself. */
const ResultCard = ({ result, compact, onOpen }) => {
  const words = useReadingWords();
  const { t } = words;
  const [showsEvidence, setShowsEvidence] = useState(false);
  const { name, figure, caption, headline, notes = [] } = describeResult(result, words);

  return (
    <Card gap={2} style={styles.card}>
      <Row wrap gap={1} justify="space-between">
        <Text bold>{name}</Text>
        <StatusBadge status={result.status} />
      </Row>
      {figure ? (
        <Figure value={figure} caption={caption} />
      ) : (
        <Text tone="muted">{t(`programs.waiting.${result.program}`)}</Text>
      )}
      {headline && (
        <Row wrap gap={2}>
          <Text bold>{headline}</Text>
          {result.isEarlyEstimate && <Badge tone="info" label={t('programs.early')} />}
        </Row>
      )}
      {figure && <ResultChart result={result} compact={compact} />}
      {notes.map(note => (
        <Text key={note} variant="secondary">
          {note}
        </Text>
      ))}
      <Row wrap justify="space-between" style={styles.links}>
        <Button
          kind="link"
          label={t('programs.evidence.open')}
          onPress={() => setShowsEvidence(true)}
        />
        {onOpen && (
          <Button
            kind="link"
            label={t('programs.open')}
            accessibleName={t('programs.openNamed', { name })}
            onPress={onOpen}
          />
        )}
      </Row>
      {showsEvidence && <EvidenceSheet result={result} onClose={() => setShowsEvidence(false)} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, paddingBottom: space(1) },
  links: { marginTop: 'auto', rowGap: 0 },
});

export default ResultCard;
