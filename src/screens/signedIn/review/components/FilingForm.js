import { drawOf } from '@ambervial/domain/orders/drawOf';
import { findSamePaper } from '@ambervial/domain/prescriptions/samePaper';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { filingFormSchema } from '@ambervial/domain/schemas/repeats';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFileFromOrderMutation } from '../../../../api/repeats';
import {
  Banner,
  Button,
  Card,
  Form,
  IconButton,
  Row,
  Screen,
  Scroll,
  Text,
} from '../../../../components';
import FormError from '../../../../components/form/FormError';
import { useLeaveGuard } from '../../../../components/form/useLeaveGuard';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useToday } from '../../../../hooks/useToday';
import { toast } from '../../../../utils/toast';
import ItemFields from '../../prescriptions/components/ItemFields';
import PaperFields from '../../prescriptions/components/PaperFields';
import { blankItem, blankPaper } from '../../prescriptions/formValues';
import ProductPicker from '../../products/components/ProductPicker';
import { useItemsOnFile } from '../useItemsOnFile';
import BesidePaper from './BesidePaper';

const FilingForm = ({ title, order, ordered }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [file] = useFileFromOrderMutation();
  const [known, setKnown] = useState(ordered);
  const [isPicking, setPicking] = useState(false);
  const productOf = ({ productId }) => known.find(({ id }) => id === productId);
  const form = useSchemaForm({
    schema: filingFormSchema,
    defaultValues: {
      ...blankPaper(useToday()),
      items: order.lines
        .filter(productOf)
        .map(line => blankItem(productOf(line), drawOf(line).units)),
    },
    onSubmit: async (paper, { id }) => {
      await file({ ...paper, id, orderId: order.id }).unwrap();
      toast(t('repeats.review.filed'));
      navigation.goBack();
    },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'items',
    keyName: 'key',
  });
  const guard = useLeaveGuard(form, { title });
  const filed = useItemsOnFile(order).map(item => item.prescription);

  const add = product => {
    setKnown([...known, product]);
    append(blankItem(product), { shouldFocus: false });
  };
  const renderItem = (item, place) => {
    const name = productLabel(productOf(item));
    return (
      <Card key={item.key} gap={4}>
        <Row>
          <Text grow bold>
            {name}
          </Text>
          {fields.length > 1 && (
            <IconButton
              icon="close"
              label={t('repeats.review.removeItem', { name })}
              onPress={() => remove(place)}
            />
          )}
        </Row>
        <ItemFields name={`items.${place}`} product={productOf(item)} />
      </Card>
    );
  };

  return (
    <Screen
      fixed
      title={title}
      subtitle={order.patientName}
      footer={
        <>
          <FormError form={form} />
          <Button
            kind="secondary"
            label={t('common.cancel')}
            disabled={form.isBusy}
            onPress={navigation.goBack}
          />
          <Button
            label={t('common.save')}
            disabled={guard.isCreated}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <BesidePaper order={order}>
        <Scroll>
          <Form form={form} hidesError>
            <Card>
              <PaperFields products={fields.map(productOf)} />
              {findSamePaper(form.watch(), filed) && (
                <Banner tone="caution" message={t('repeats.review.samePaper')} />
              )}
            </Card>
            {fields.map(renderItem)}
            <Row>
              <Button
                kind="link"
                icon="plus"
                label={t('repeats.review.addItem')}
                onPress={() => setPicking(true)}
              />
            </Row>
          </Form>
        </Scroll>
      </BesidePaper>
      {isPicking && (
        <ProductPicker
          title={t('repeats.review.addItem')}
          params={{ branchId: order.branchId }}
          lines={fields}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
      {guard.question}
    </Screen>
  );
};

export default FilingForm;
