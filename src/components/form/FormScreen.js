import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../controls/Button';
import Card from '../layout/Card';
import Screen from '../layout/Screen';
import DiscardDialog from '../modals/DiscardDialog';
import Form from './Form';
import FormError from './FormError';
import { useFormFrame } from './useFormFrame';

/**
 * A long `useSchemaForm` form on a screen of its own. It asks before typed text is lost.
 * `summary` stands beside its buttons, and `notice` above them.
 */
const FormScreen = ({ form, submitLabel, summary, notice, children, ...screen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState();
  const isSaved = useRef(false);
  const frame = useFormFrame(form, {
    title: screen.title,
    close: () => {
      isSaved.current = true;
      navigation.goBack();
    },
  });

  // Leaving from within `onSubmit` means that the form was saved.
  usePreventRemove(frame.asksFirst, ({ data }) =>
    isSaved.current || form.isSending()
      ? navigation.dispatch(data.action)
      : setLeaving(data.action),
  );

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
            disabled={frame.isCreated}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Card padding={6}>
        <Form form={form} hidesError>
          {children}
        </Form>
      </Card>
      {leaving && (
        <DiscardDialog
          outcome={frame.outcome}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: { flexGrow: 1, maxWidth: '100%', flexBasis: 240 },
});

export default FormScreen;
