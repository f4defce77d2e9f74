import { productLabel } from '@ambervial/domain/products/productLabel';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegistersInfiniteQuery } from '../../../api/register';
import { BranchPicker, EmptyState, PagedTable, Screen } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';
import CheckBadge from './components/CheckBadge';

const useColumns = () => {
  const { t } = useTranslation();
  const format = useFormat();

  return useMemo(
    () => [
      {
        title: t('register.field.productName'),
        weight: 2,
        render: productLabel,
        detail: ({ form }) => form,
      },
      {
        title: t('register.lastCheck'),
        weight: 1.5,
        isMinor: true,
        render: product => <CheckBadge product={product} />,
      },
      {
        title: t('register.field.balance'),
        isNumber: true,
        render: ({ balance }) => format.number(balance),
        detail: ({ balance }) => t('register.unit', { count: balance }),
      },
    ],
    [t, format],
  );
};

const RegisterScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();

  return (
    <Screen fixed title={t('register.fullTitle')} action={<BranchPicker />}>
      <PagedTable
        query={useRegistersInfiniteQuery({ branchId: branch.id })}
        columns={useColumns()}
        onPress={({ id }) => navigation.navigate('RegisterEntries', { productId: id })}
        empty={
          <EmptyState
            icon="book-lock"
            title={t('register.none')}
            message={t('register.noneHint')}
          />
        }
      />
    </Screen>
  );
};

export default RegisterScreen;
