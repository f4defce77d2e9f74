import { Op } from 'sequelize';
import { inPeriod } from '../../../../db/inPeriod.js';
import { Measurement } from '../../../../db/models/index.js';
import { heading, note, ruledTable } from './parts.js';

const MOST_NOTES = 12;

/** The `count` of a period's readings that have a note, and the newest as `rows`. */
export const readNotes = (person, period) =>
  Measurement.ofPerson(person).findAndCountAll({
    where: { ...inPeriod('takenAt', period, person.timeZone), note: { [Op.ne]: null } },
    order: [['takenAt', 'DESC']],
    limit: MOST_NOTES,
    raw: true,
  });

export const notesSection = ({ count, rows }, { t, format, valueWithUnit, pulseOrMeal }) =>
  count === 0
    ? []
    : [
        heading(t('summary.notes.title')),
        ruledTable({
          widths: [85, 165, 233],
          rows: rows.map(reading => [
            (reading.untimed ? format.date : format.dateTime)(reading.takenAt),
            [
              `${t(`health.type.${reading.type}`)} ${valueWithUnit(reading)}`,
              pulseOrMeal(reading),
            ].filter(Boolean),
            reading.note.replace(/\s+/g, ' '),
          ]),
        }),
        count > rows.length
          ? note(t('summary.notes.newest', { shown: rows.length, total: count }))
          : [],
      ];
