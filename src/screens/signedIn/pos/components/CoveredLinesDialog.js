import { useTranslation } from 'react-i18next';
import { Button, Dialog, Row, Section, Stat, Toggle } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { describeTerms } from '../../cover/describeCover';
import { useBill } from '../useBill';
import { useOpenCart } from '../useOpenCart';
import { useTill } from '../useTill';

/** Leaves lines of the open cart, or all of it, out of the patient's cover. */
const CoveredLinesDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const till = useTill();
  const { cart, totals } = useOpenCart();
  const { cover, split } = useBill();
  const { uncovered = [], skipsCover } = cart;

  const setCovered = ({ productId }, isCovered) =>
    till.change(cart, {
      uncovered: uncovered.filter(id => id !== productId).concat(isCovered ? [] : productId),
    });

  return (
    <Dialog
      title={t('insurers.cover.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {cover && (
        <>
          <Row wrap>
            <Stat label={t('insurers.cover.insurerPays')} value={format.money(split.insurer)} />
            <Stat label={t('insurers.patientPays')} value={format.money(split.patient)} />
          </Row>
          <Toggle
            label={t('insurers.cover.use')}
            hint={`${describeTerms(cover, t, format)} · ${cover.memberNo}`}
            value={!skipsCover}
            onChange={isUsed => till.change(cart, { skipsCover: !isUsed, uncovered: undefined })}
          />
        </>
      )}
      {!skipsCover && (
        <Section gap={1} title={t('insurers.cover.lines')}>
          {totals.lines.map(line => (
            <Toggle
              key={line.productId}
              label={line.name}
              hint={format.money(line.total)}
              value={!uncovered.includes(line.productId)}
              onChange={isCovered => setCovered(line, isCovered)}
            />
          ))}
        </Section>
      )}
    </Dialog>
  );
};

export default CoveredLinesDialog;
