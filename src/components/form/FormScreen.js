import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Screen from '../layout/Screen';
import Form from './Form';
import FormError from './FormError';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * A long `useSchemaForm` form on a screen of its own. It asks before typed text is lost.
 * `summary` stands beside its buttons, and `notice` above them.
 */
const FormScreen = ({ form, submitLabel, summary, notice, children, ...screen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const guard = useLeaveGuard(form, { title: screen.title });

  return (
    <Screen
      narrow
      {...screen}
      footer={
        <>
          <FormError form={form} notice={notice} />
          {summary && <View style={styles.summary}>{summary}</View>}
          <Button
            kind="secondary"
            label={t('common.cancel')}
            disabled={form.isBusy}
            onPress={navigation.goBack}
          />
          <Button
            label={submitLabel ?? t('common.save')}
            disabled={guard.isCreated}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card padding={isPhone ? 4 : 6}>
        <Form form={form} hidesError>
          {children}
        </Form>
      </Card>
      {guard.question}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexGrow: 1, maxWidth: '100%', flexBasis: 240 },
});

export default FormScreen;
