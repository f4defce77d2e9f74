import { isCurrent, running } from '@ambervial/domain/medicines/schedule';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useChangeMedicineMutation, useDeleteMedicineMutation } from '../../../../api/medicines';
import { Button, ConfirmButton } from '../../../../components';
import { toast } from '../../../../utils/toast';

const MedicineActions = ({ medicine, now }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [change] = useChangeMedicineMutation();
  const [remove] = useDeleteMedicineMutation();
  const { id } = medicine;
  const name = productLabel(medicine);

  const setActive = async active => {
    await change({ id, active }).unwrap();
    toast(t(active ? 'medicines.resumedNote' : 'medicines.stoppedNote', { name }));
  };

  return (
    <>
      {isCurrent(medicine, now) ? (
        <ConfirmButton
          key="stop"
          kind="secondary"
          label={t('medicines.stop.label')}
          title={t('medicines.stop.title', { name })}
          message={t('medicines.stop.message')}
          onConfirm={() => setActive(false)}
        />
      ) : (
        <ConfirmButton
          key="delete"
          label={t('common.delete')}
          title={t('medicines.delete.title', { name })}
          message={t('medicines.delete.message')}
          onConfirm={() => remove(id)}
        />
      )}
      <Button
        kind="secondary"
        icon="pencil"
        label={t('common.edit')}
        onPress={() => navigation.navigate('MedicineForm', { id })}
      />
      {!medicine.active && isCurrent(running(medicine), now) && (
        <Button label={t('medicines.resume')} onPress={() => setActive(true)} />
      )}
    </>
  );
};

export default MedicineActions;
