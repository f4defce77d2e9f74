import { createFormat } from '@ambervial/domain/format';
import { useTranslation } from 'react-i18next';
import { useEndOwnLinkMutation, useOwnLinksQuery } from '../../../api/patientLinks';
import {
  Card,
  Column,
  ConfirmButton,
  IconTile,
  ListRow,
  Panes,
  QueryView,
  Screen,
  Section,
  Text,
  Tips,
} from '../../../components';
import LinkCodeCard from './components/LinkCodeCard';

const TIPS = { see: 'pill', share: 'lock', end: 'link-variant-off' };

const LinkedRecord = ({ link }) => {
  const { t, i18n } = useTranslation();
  const { money } = createFormat({ language: i18n.resolvedLanguage, currency: link.currency });
  const [endLink] = useEndOwnLinkMutation();

  return (
    <ListRow
      leading={<IconTile icon="link-variant" tone="good" size={44} />}
      title={link.pharmacyName}
      subtitle={t('patients.own.inName', { name: link.fullName })}
      action={
        <ConfirmButton
          kind="secondary"
          label={t('patients.own.end')}
          title={t('patients.own.endTitle', { pharmacy: link.pharmacyName })}
          message={t('patients.own.endMessage')}
          onConfirm={() => endLink(link.id)}
        />
      }
    >
      {link.balance > 0 && <Text>{t('credit.youOwe', { amount: money(link.balance) })}</Text>}
    </ListRow>
  );
};

const PharmacyRecordsScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen title={t('patients.own.title')}>
      <Panes weights={[3, 2]}>
        <Column gap={4}>
          <QueryView query={useOwnLinksQuery()}>
            {({ items }) => (
              <>
                {/* A new link has used the code up, so the card starts afresh. */}
                <LinkCodeCard key={items.length} isFurther={items.length > 0} />
                {items.length > 0 && (
                  <Section title={t('patients.own.linked')}>
                    <Card divided>
                      {items.map(link => (
                        <LinkedRecord key={link.id} link={link} />
                      ))}
                    </Card>
                  </Section>
                )}
              </>
            )}
          </QueryView>
        </Column>
        <Tips title={t('patients.own.tipsTitle')} texts="patients.own.tip" icons={TIPS} />
      </Panes>
    </Screen>
  );
};

export default PharmacyRecordsScreen;
