import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../api/api';
import { useRegistersInfiniteQuery } from '../../../api/register';
import { Banner, Button, Row, Screen, ToolButton } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CheckDialog from './components/CheckDialog';
import DestroyDialog from './components/DestroyDialog';
import EntryTable from './components/EntryTable';
import { describeDifference } from './describeDifference';

const RegisterEntriesScreen = ({ route }) => {
  const { productId } = route.params;
  const { t } = useTranslation();
  const { branch, can } = useWorkspace();
  const registers = useRegistersInfiniteQuery({ branchId: branch.id });
  const product = itemsOf(registers.currentData).find(({ id }) => id === productId);
  const mayWrite = Boolean(product?.controlled) && can('write', 'register');
  const [task, setTask] = useState();
  const dialog = { product, onClose: () => setTask(undefined) };

  return (
    <Screen
      fixed
      title={product ? productLabel(product) : t('register.fullTitle')}
      action={
        mayWrite && (
          <Row gap={2}>
            {product.balance > 0 && (
              <ToolButton
                icon="delete-outline"
                label={t('register.destroy')}
                onPress={() => setTask('destroy')}
              />
            )}
            <ToolButton
              kind="primary"
              icon="counter"
              label={t('register.check')}
              onPress={() => setTask('check')}
            />
          </Row>
        )
      }
    >
      {product?.controlled && product.difference !== 0 && (
        <Banner
          tone="caution"
          title={describeDifference(product.difference, t)}
          message={t('register.differenceHint')}
          action={
            mayWrite && (
              <Button
                kind="secondary"
                label={t('register.putRight')}
                onPress={() => setTask('putRight')}
              />
            )
          }
        />
      )}
      <EntryTable productId={productId} mayCorrect={mayWrite} />
      {mayWrite && task === 'check' && <CheckDialog {...dialog} />}
      {mayWrite && task === 'putRight' && <CheckDialog putsRight {...dialog} />}
      {mayWrite && task === 'destroy' && <DestroyDialog {...dialog} />}
    </Screen>
  );
};

export default RegisterEntriesScreen;
