import { INVOICE_NOTICE_DAYS } from '@ambervial/domain/overviewTasks';
import { EXPIRING_DAYS, MOST_COUNTED } from '@ambervial/domain/stock/status';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button, Column, IconTile, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useOpenSection } from '../../../../hooks/useOpenSection';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { branchChosen } from '../../../../redux/slices/workspaceSlice';
import { space } from '../../../../styles/theme';
import { TASKS } from '../tasks';

const MOST_PLACES_NAMED = 3;
const PERIODS = { expiringDays: EXPIRING_DAYS, invoiceDays: INVOICE_NOTICE_DAYS };

const useWording = task => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branches } = useWorkspace();
  const { kind, count, amount, parts } = task;
  const { blanks, isCapped } = TASKS[kind];

  const numberOf = n => (isCapped && n > MOST_COUNTED ? `${MOST_COUNTED}+` : format.number(n));
  const placeOf = part => {
    const name = branches.find(({ id }) => id === part.branchId)?.name;
    return name && parts.length > 1 ? `${name}\u00a0(${numberOf(part.count)})` : name;
  };
  const places = branches.length > 1 ? parts.map(placeOf).filter(Boolean) : [];
  const named =
    places.length > MOST_PLACES_NAMED ? [...places.slice(0, MOST_PLACES_NAMED), '…'] : places;
  const hints = [
    amount && format.money(amount),
    t(`overview.hint.${kind}`, { ...PERIODS, ...blanks?.(task, format) }),
    named.join(', '),
  ];
  return {
    title: t(`overview.task.${kind}`, { count, number: numberOf(count) }),
    hint: hints.filter(Boolean).join(' · '),
  };
};

const TaskRow = ({ task, isNext }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const openSection = useOpenSection();
  const { scaled } = useLayout();
  const { branch, can } = useWorkspace();
  const { title, hint } = useWording(task);
  const { icon, tone, lead } = TASKS[task.kind];
  // Sections show one branch, so the tablet moves to another only when its own has none of this work.
  const part = task.parts.find(({ branchId }) => branchId === branch.id) ?? task.parts[0];
  const [verb, section, params] = lead(part, can);

  const open = () => {
    dispatch(branchChosen(part.branchId ?? branch.id));
    openSection(section, params);
  };

  return (
    <Row wrap justify="flex-end" role="group" aria-label={title} style={styles.row}>
      <Row style={[styles.words, { flexBasis: scaled(220) }]}>
        <IconTile icon={icon} tone={tone} size={48} />
        <Column grow gap={0}>
          <Text bold>{title}</Text>
          <Text variant="secondary">{hint}</Text>
        </Column>
      </Row>
      <Button
        kind={isNext ? 'primary' : 'secondary'}
        label={t(`overview.verb.${verb}`)}
        accessibilityHint={title}
        onPress={open}
        style={{ minWidth: scaled(104) }}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: space(4), paddingVertical: space(3) },
  words: { flexGrow: 1, maxWidth: '100%' },
});

export default TaskRow;
