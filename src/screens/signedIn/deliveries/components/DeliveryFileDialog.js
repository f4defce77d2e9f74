import { INVOICE_FIELDS } from '@ambervial/domain/schemas/deliveries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePreviewDeliveryFileMutation,
  useReadDeliveryFileMutation,
} from '../../../../api/deliveries';
import {
  Button,
  Column,
  Dialog,
  HeaderToggle,
  SheetColumns,
  SheetInvitation,
} from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';

const FIELDS = Object.keys(INVOICE_FIELDS);
// The server guesses any field that is left out, so those without a column are sent as null.
const NO_COLUMNS = Object.fromEntries(FIELDS.map(field => [field, null]));

const DeliveryFileDialog = ({ supplierId, onRead, onClose }) => {
  const { t } = useTranslation();
  const options = useOptions('deliveries.field', FIELDS);
  const [readPreview] = usePreviewDeliveryFileMutation();
  const [readRows] = useReadDeliveryFileMutation();
  const [{ file, preview, columns }, setSheet] = useState({});

  const show = async (picked, hasHeader) => {
    const seen = await readPreview({ file: picked, hasHeader }).unwrap();
    setSheet({ file: picked, preview: seen, columns: { ...NO_COLUMNS, ...seen.columns } });
  };
  const read = async () => {
    const outcome = await readRows({
      file,
      supplierId,
      hasHeader: preview.hasHeader,
      columns,
    }).unwrap();
    onRead({ ...outcome, name: file.name });
  };

  return (
    <Dialog
      wide={Boolean(file)}
      title={file?.name ?? t('deliveries.file.open')}
      footer={
        file && (
          <Button label={t('deliveries.file.add', { count: preview.rowCount })} onPress={read} />
        )
      }
      onClose={onClose}
    >
      {file ? (
        <Column gap={5}>
          <HeaderToggle preview={preview} onChange={hasHeader => show(file, hasHeader)} />
          <SheetColumns
            preview={preview}
            options={options}
            value={columns}
            onChange={chosen => setSheet({ file, preview, columns: chosen })}
          />
        </Column>
      ) : (
        <SheetInvitation
          title={t('deliveries.file.invitation')}
          message={t('deliveries.file.hint')}
          onPick={show}
        />
      )}
    </Dialog>
  );
};

export default DeliveryFileDialog;
