import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Dialog, Divider, Icon, ListRow, Text } from '../../../../components';

/** Asks the `question` of `useTwinCheck` for a form. `rowOf(twin)` gives a row's title and subtitle. */
const TwinDialog = ({ form, title, twins, rowOf, onOpen, onAccept, onClose }) => {
  const { t } = useTranslation();

  const open = twin => {
    onClose();
    onOpen(twin);
  };
  const saveAnyway = () => {
    onAccept();
    onClose();
    form.submit();
  };

  return (
    <Dialog
      title={title ?? t('common.twins.title')}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={t('common.discard.keep')} onPress={onClose} />
          <Button label={t('common.twins.saveAnyway')} onPress={saveAnyway} />
        </>
      }
    >
      <Text>{t('common.twins.message', { count: twins.length })}</Text>
      <Column gap={0}>
        {twins.map(twin => (
          <Fragment key={twin.id}>
            <Divider />
            <ListRow
              {...rowOf(twin)}
              trailing={<Icon name="chevron-right" tone="muted" />}
              onPress={() => open(twin)}
            />
          </Fragment>
        ))}
      </Column>
    </Dialog>
  );
};

export default TwinDialog;
