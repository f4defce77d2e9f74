import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Form from '../form/Form';
import FormError from '../form/FormError';
import { useFormFrame } from '../form/useFormFrame';
import Dialog from './Dialog';
import DiscardDialog from './DiscardDialog';

/** A short `useSchemaForm` form in a dialog. It asks before typed text is lost. */
const FormDialog = ({
  form,
  submitLabel,
  submitKind,
  cancelLabel,
  onClose,
  children,
  ...dialog
}) => {
  const { t } = useTranslation();
  const [isDiscarding, setDiscarding] = useState(false);
  const frame = useFormFrame(form, { title: dialog.title, close: onClose });
  const close = () => !form.isSending() && (frame.asksFirst ? setDiscarding(true) : onClose());

  return (
    <Dialog
      {...dialog}
      onClose={close}
      footer={
        <>
          <FormError form={form} />
          <Button
            kind="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={form.isBusy}
            onPress={close}
          />
          <Button
            kind={submitKind}
            label={submitLabel ?? t('common.save')}
            disabled={frame.isCreated}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Form form={form} hidesError>
        {children}
      </Form>
      {isDiscarding && (
        <DiscardDialog
          outcome={frame.outcome}
          onConfirm={onClose}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Dialog>
  );
};

export default FormDialog;
