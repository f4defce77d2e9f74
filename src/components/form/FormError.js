import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Banner from '../feedback/Banner';
import WriteNews from '../feedback/WriteNews';

/** Why a form is not saved yet: a write without a reply, the form's own `notice`, or a refusal. */
const FormError = ({ form, notice }) => {
  const { errors } = useFormState({ control: form.control });
  const { news } = form.writes;
  const banner =
    (news && <WriteNews news={news} />) ||
    notice ||
    (errors.root && <Banner tone="danger" message={errors.root.message} />);

  return banner ? <View style={styles.line}>{banner}</View> : null;
};

const styles = StyleSheet.create({
  line: { width: '100%' },
});

export default FormError;
