import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import WriteNews from '../feedback/WriteNews';

/** Why a form is not saved yet: a write without a reply, the form's own `notice`, or a refusal. */
const FormError = ({ form, notice }) => {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const { news, clearNews } = form.writes;
  const addSecond = news?.createdId && (
    <Button
      kind="secondary"
      label={t('common.write.addSecond')}
      onPress={() => {
        clearNews();
        form.submit();
      }}
    />
  );
  const banner =
    (news && <WriteNews news={news} action={addSecond} />) ||
    notice ||
    (errors.root && <Banner tone="danger" message={errors.root.message} />);

  return banner ? <View style={styles.line}>{banner}</View> : null;
};

const styles = StyleSheet.create({
  line: { width: '100%' },
});

export default FormError;
