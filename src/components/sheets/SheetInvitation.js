import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePickSheet } from '../../hooks/usePickSheet';
import { colors } from '../../styles/theme';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';
import EmptyState from '../states/EmptyState';

/** Asks for a spreadsheet, and shows why `onPick` refused it. */
const SheetInvitation = ({ title, message, onPick }) => {
  const { t } = useTranslation();
  const { pick, isReading, failure } = usePickSheet(onPick);

  return (
    <>
      <Card style={styles.card}>
        <EmptyState
          icon="file-upload"
          title={title}
          message={message}
          action={<Button label={t('imports.chooseFile')} busy={isReading} onPress={pick} />}
        />
      </Card>
      {failure && <Banner tone="danger" message={failure.message} />}
    </>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.brand },
});

export default SheetInvitation;
