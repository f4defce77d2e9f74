import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Section } from '../../../../components';
import PrescriptionCard from './PrescriptionCard';

/** Asks for a photo, unless the pharmacy holds a prescription for every line that needs one. */
const PrescriptionSection = ({ cart, prescription }) => {
  const { t } = useTranslation();
  const [hasNewPaper, setHasNewPaper] = useState(false);
  const rxLines = cart.lines.filter(line => line.product.rxRequired);
  const onFile = rxLines.filter(cart.repeatFor);
  const takesPhotos =
    onFile.length < rxLines.length || prescription.pages.length > 0 || hasNewPaper;

  return (
    (takesPhotos || onFile.length > 0) && (
      <Section title={t('shop.prescription.title')}>
        {onFile.length > 0 && (
          <Banner
            tone="good"
            action={
              !takesPhotos && (
                <Button
                  kind="link"
                  label={t('repeats.checkout.newPaper')}
                  onPress={() => setHasNewPaper(true)}
                />
              )
            }
            message={t('repeats.checkout.onFile', {
              names: onFile.map(line => productLabel(line.product)).join(', '),
            })}
          />
        )}
        {takesPhotos && <PrescriptionCard prescription={prescription} />}
      </Section>
    )
  );
};

export default PrescriptionSection;
