import { seenOf } from '@ambervial/domain/prescriptions/planSupply';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../../components';

/** The gravest thing to know of a line before it is supplied, if there is one. */
const LineNotice = ({ plan: { line, item, drawRefusal, packRefusal, hasChanged }, lines }) => {
  const { t } = useTranslation();
  const changing = (label, changes) => (
    <Button kind="secondary" label={label} onPress={() => lines.change(line, changes)} />
  );
  const waiting =
    item.waitingUnits > 0 && t('dispensing.line.waiting', { count: item.waitingUnits });

  if (drawRefusal) {
    return <Banner tone="danger" title={t(drawRefusal.code, drawRefusal.values)} />;
  }
  if (packRefusal) {
    return (
      <Banner
        tone="danger"
        message={t(packRefusal.code, packRefusal.values)}
        action={changing(t('dispensing.scan.forget'), { packs: [] })}
      />
    );
  }
  if (hasChanged) {
    return (
      <Banner
        tone="caution"
        title={t('dispensing.line.changed')}
        message={waiting}
        action={changing(t('dispensing.line.goOn'), { seen: seenOf(item) })}
      />
    );
  }
  return waiting && <Banner icon="shopping" message={waiting} />;
};

export default LineNotice;
