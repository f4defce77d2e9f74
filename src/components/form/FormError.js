import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Banner from '../feedback/Banner';

const FormError = ({ form }) => {
  const { errors } = useFormState({ control: form.control });

  return errors.root ? (
    <View style={styles.line}>
      <Banner tone="danger" message={errors.root.message} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  line: { width: '100%' },
});

export default FormError;
