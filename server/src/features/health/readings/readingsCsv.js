import { roundHalfUp } from '@ambervial/domain/health/measurementTypes';
import { inZone } from '@ambervial/domain/time';
import { csvReply } from '../../../documents/csvReply.js';

/** A row for each reading, in a form that the import reads back. */
export const readingsCsv = (readPage, zone, { t, language }) => {
  const local = ({ takenAt }) => inZone(takenAt, zone);
  const column = (field, value) => ({ title: t(`health.column.${field}`), value });
  // A third decimal could be taken for thousands.
  const amount = (field, name) => ({
    ...column(field, row => row[name] && roundHalfUp(row[name], 2)),
    isNumber: true,
  });

  return csvReply({
    name: 'readings.csv',
    language,
    readPage,
    columns: [
      column('date', row => local(row).toISODate()),
      column('time', row => (row.untimed ? '' : local(row).toISOTime().slice(0, 8))),
      // An offset, unlike a zone's name, tells apart the hour that comes twice in autumn.
      column('zone', row => `UTC${local(row).toFormat('ZZ')}`),
      column('type', row => t(`health.type.${row.type}`)),
      amount('value', 'value1'),
      amount('diastolic', 'value2'),
      column('unit', row => row.unit),
      amount('pulse', 'pulse'),
      column('meal', row => row.meal && t(`health.group.${row.meal}`)),
      column('note', row => row.note),
    ],
  });
};
