import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button, Card, Column, IconTile, Row, Text, Toggle } from '../../../../components';
import { usePrinter } from '../../../../hooks/usePrinter';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { printerSet } from '../../../../redux/slices/printersSlice';
import { toast } from '../../../../utils/toast';
import PrinterDialog from './PrinterDialog';

const PrinterCard = ({ kind, icon, switches = [] }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { branch } = useWorkspace();
  const { printer, print } = usePrinter(kind);
  const [isEditing, setEditing] = useState(false);
  const title = t(`printing.kind.${kind}.title`);

  const save = next => dispatch(printerSet({ kind, printer: next }));
  const remove = () => {
    save(null);
    toast(t('printing.removed'), {
      action: { label: t('common.undo'), onPress: () => save(printer) },
    });
  };
  const printTest = async () =>
    (await print({
      url: '/test-print-job',
      params: { branchId: branch.id, printer: printer.model },
    })) && toast(t('printing.sent'));

  return (
    <Card padding={5} gap={4} role="group" aria-label={title}>
      <Row gap={4}>
        <IconTile icon={icon} />
        <Column grow gap={0.5}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="secondary">
            {printer
              ? `${printer.host} · ${t(`printing.model.${printer.model}`)}`
              : t(`printing.kind.${kind}.without`)}
          </Text>
        </Column>
      </Row>
      {printer &&
        switches.map(name => (
          <Toggle
            key={name}
            label={t(`printing.${name}.label`)}
            hint={t(`printing.${name}.hint`)}
            value={printer[name]}
            onChange={isOn => save({ ...printer, [name]: isOn })}
          />
        ))}
      <Row wrap gap={4} justify="flex-end">
        {printer ? (
          <>
            <Button kind="link" label={t('common.remove')} onPress={remove} />
            <Button kind="secondary" label={t('common.edit')} onPress={() => setEditing(true)} />
            <Button
              kind="secondary"
              icon="printer"
              label={t('printing.test.title')}
              onPress={printTest}
            />
          </>
        ) : (
          <Button
            kind="secondary"
            icon="plus"
            label={t(`printing.kind.${kind}.add`)}
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      {isEditing && (
        <PrinterDialog
          kind={kind}
          printer={printer}
          onSave={save}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
};

export default PrinterCard;
