import { Refusal } from '@ambervial/domain/errors';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { toast } from '../../../utils/toast';
import { lotsWords } from '../recalls/lotsWords';

/** The server counts only the lines that were sent, so its field errors are moved to their rows. */
const atRows = (error, rows) => {
  const sent = rows.flatMap((row, index) => (row ? index : []));
  const fields = Object.entries(error.fields ?? {}).map(([name, message]) => [
    name.replace(/\d+/, place => sent[place]),
    message,
  ]);
  return { ...error, fields: Object.fromEntries(fields) };
};

/** `send(body)` starts the write, unless it has a question first. `onSaved` gets the delivery. */
export const useDeliveryForm = ({ schema, defaultValues, send, savedMessage, onSaved }) => {
  const { t } = useTranslation();

  return useSchemaForm({
    schema,
    defaultValues,
    onSubmit: async ({ lines: rows, ...invoice }, { id }) => {
      const lines = rows.filter(Boolean);
      if (lines.length === 0) {
        throw new Refusal('procurement.nothingDelivered');
      }
      const { data, error } = (await send({ ...invoice, id, lines })) ?? {};
      if (error) {
        throw atRows(error, rows);
      }
      if (data) {
        const isError = data.recalledLots.length > 0;
        toast(isError ? t('recalls.arrival.booked', lotsWords(data.recalledLots)) : savedMessage, {
          isError,
        });
        onSaved(data);
      }
    },
  });
};
