import { findSamePaper } from '@ambervial/domain/prescriptions/samePaper';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { space } from '../../../../styles/theme';
import PaperFields from '../../prescriptions/components/PaperFields';
import { describePaper } from '../../prescriptions/describePaper';

const NewPaperCard = ({ dispensing: { lines, scans }, prescriptions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const paper = useWatch({ name: 'paper' });
  const written = lines.all.filter(line => line.item);
  const twin = findSamePaper({ ...paper, items: written.map(line => line.item) }, prescriptions);

  return (
    <Card style={styles.card}>
      <PaperFields name="paper" products={written.map(line => line.product)} onScan={scans.scan} />
      {twin && (
        <Banner
          tone="caution"
          title={t('dispensing.paper.twin')}
          message={describePaper(twin, t, format)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: space(5) },
});

export default NewPaperCard;
