import { useTranslation } from 'react-i18next';
import Text from '../display/Text';
import Banner from '../feedback/Banner';
import Column from '../layout/Column';
import Panes from '../layout/Panes';
import Row from '../layout/Row';
import Section from '../layout/Section';
import Dialog from './Dialog';

/** How the figure in `headline` was worked out. The children list what went into it, under `usedTitle`. */
const EvidenceDialog = ({
  name,
  headline,
  targetTitle,
  target,
  rule,
  steps,
  sources,
  usedTitle,
  caveat,
  onClose,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <Dialog wide title={t('programs.evidence.title', { name })} onClose={onClose}>
      <Row wrap>{headline}</Row>
      <Panes compact gap={8} weights={[3, 2]}>
        <Column gap={5}>
          <Section gap={2} title={targetTitle ?? t('programs.target')}>
            <Text>{target}</Text>
          </Section>
          <Section gap={2} title={t('programs.evidence.method')}>
            <Text>{rule}</Text>
            {steps.map(step => (
              <Text key={step} bold>
                {step}
              </Text>
            ))}
          </Section>
          <Section gap={2} title={t('programs.evidence.source', { count: sources.length })}>
            {sources.map(source => (
              <Text key={source}>{source}</Text>
            ))}
          </Section>
        </Column>
        <Section gap={2} title={usedTitle}>
          {children}
        </Section>
      </Panes>
      <Banner message={caveat} />
    </Dialog>
  );
};

export default EvidenceDialog;
