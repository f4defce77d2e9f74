import { ACCOUNT_GROUPS, ACCOUNTS } from '@ambervial/domain/books/accounts';
import { accountCodesSchema } from '@ambervial/domain/schemas/books';
import { useTranslation } from 'react-i18next';
import { useChangeTenantMutation } from '../../../api/tenant';
import { Column, Field, FormScreen, Panes, Section, Text } from '../../../components';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useWorkspace } from '../../../hooks/useWorkspace';

const inPairs = list => list.flatMap((item, index) => (index % 2 ? [] : [[item, list[index + 1]]]));

const AccountCodesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { tenant } = useWorkspace();
  const [change] = useChangeTenantMutation();
  const form = useSchemaForm({
    schema: accountCodesSchema,
    defaultValues: Object.fromEntries(
      ACCOUNTS.map(account => [account, tenant.accountCodes[account] ?? '']),
    ),
    onSubmit: (values, { changes }) =>
      change({ accountCodes: changes })
        .unwrap()
        .then(() => navigation.goBack()),
  });
  const fieldOf = account =>
    account ? <Field name={account} label={t(`books.account.${account}`)} /> : <Column />;

  return (
    <FormScreen form={form} title={t('books.codes.title')}>
      <Text tone="muted">{t('books.codes.hint')}</Text>
      {Object.entries(ACCOUNT_GROUPS).map(([group, accounts]) => (
        <Section key={group} gap={4} title={t(`books.group.${group}`)}>
          {inPairs(accounts).map(([left, right]) => (
            <Panes compact key={left}>
              {fieldOf(left)}
              {fieldOf(right)}
            </Panes>
          ))}
        </Section>
      ))}
    </FormScreen>
  );
};

export default AccountCodesScreen;
