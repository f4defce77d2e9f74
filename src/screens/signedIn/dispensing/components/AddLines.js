import { useTranslation } from 'react-i18next';
import { Card, EmptyState, MenuButton, Row, ScanButton } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import AddMedicineButton from '../../prescriptions/components/AddMedicineButton';
import { describeSupplies } from '../../prescriptions/describeSupplies';
import NotChecked from '../../safety/components/NotChecked';

/** What comes under the lines: the ways to add one, and what could not be checked. */
const AddLines = ({ dispensing: { lines, otherItems, scans, checks } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isEmpty = lines.all.length === 0;

  const buttons = (
    <Row wrap gap={4} justify={isEmpty ? 'center' : undefined}>
      <AddMedicineButton
        kind={isEmpty ? 'primary' : 'link'}
        lines={lines.all}
        onPick={lines.addNew}
      />
      {otherItems.length > 0 && (
        <MenuButton
          kind="link"
          icon="repeat"
          title={t('dispensing.addRepeat')}
          label={t('dispensing.addRepeat')}
          accessibleName={t('dispensing.addRepeat')}
          options={otherItems.map(item => ({
            value: item.id,
            label: item.name,
            hint: `${item.prescription.prescriber} · ${describeSupplies(item, t, format)}`,
          }))}
          onChange={id => lines.addRepeat(otherItems.find(item => item.id === id))}
        />
      )}
      <ScanButton onScan={scans.scan} />
    </Row>
  );

  return (
    <>
      {isEmpty && (
        <Card>
          <EmptyState
            icon="pill-multiple"
            title={t('dispensing.empty')}
            message={t('dispensing.emptyHint')}
            action={buttons}
          />
        </Card>
      )}
      <Row wrap justify="space-between">
        {!isEmpty && buttons}
        <NotChecked checks={checks} />
      </Row>
    </>
  );
};

export default AddLines;
