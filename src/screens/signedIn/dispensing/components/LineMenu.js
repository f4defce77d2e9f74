import { mismatchOf } from '@ambervial/domain/prescriptions/generics';
import { givenProductOf } from '@ambervial/domain/prescriptions/planSupply';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MoreButton from '../../prescriptions/components/MoreButton';
import ProductPicker from '../../products/components/ProductPicker';

const LineMenu = ({ plan: { line, due }, lines }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const prescribed = line.product;
  const name = productLabel(prescribed);
  const isWhole = line.askedUnits === null;

  const actions = [
    {
      icon: 'swap-horizontal',
      label: t('dispensing.line.substitute'),
      onPress: () => setPicking(true),
    },
    line.substitute && {
      icon: 'undo',
      label: t('dispensing.line.asPrescribed', { name }),
      onPress: () => lines.supplyFrom(line, prescribed),
    },
    {
      icon: 'counter',
      label: t(isWhole ? 'dispensing.line.otherQuantity' : 'dispensing.line.usualQuantity'),
      onPress: () => lines.change(line, { askedUnits: isWhole ? due : null }),
    },
  ];
  const whyNot = product => {
    const mismatch = mismatchOf(prescribed, product);
    return mismatch && t(`dispensing.line.mismatch.${mismatch}`);
  };

  return (
    <>
      <MoreButton label={t('dispensing.more', { name })} title={name} actions={actions} />
      {isPicking && (
        <ProductPicker
          title={t('dispensing.line.inPlaceOf', { name })}
          currentId={givenProductOf(line).id}
          initialSearch={prescribed.genericName ?? prescribed.name}
          lines={lines.all.map(other => ({ productId: givenProductOf(other).id }))}
          whyNot={whyNot}
          onPick={product => lines.supplyFrom(line, product)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default LineMenu;
