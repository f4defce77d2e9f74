import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrescriptionImageQuery } from '../../api/orders';
import Chips from '../controls/Chips';
import Column from '../layout/Column';
import QueryView from '../states/QueryView';
import ZoomableImage from './ZoomableImage';

/** The pages of a prescription, of which there is at least one. It fills its parent. */
const PrescriptionViewer = ({ prescriptions }) => {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState();
  const page = prescriptions.find(({ id }) => id === chosenId) ?? prescriptions[0];
  const image = usePrescriptionImageQuery(page.id, { refetchOnReconnect: false });

  return (
    <Column grow gap={2} style={styles.viewer}>
      {prescriptions.length > 1 && (
        <Chips
          scroll
          label={t('review.viewer.pages')}
          options={prescriptions.map(({ id }, index) => ({
            value: id,
            label: t('review.viewer.page', { number: index + 1 }),
          }))}
          value={page.id}
          onChange={setChosenId}
        />
      )}
      <QueryView quiet query={image}>
        {({ uri }) => (
          <ZoomableImage
            key={page.id}
            uri={uri}
            size={page}
            label={t('review.viewer.image', { number: prescriptions.indexOf(page) + 1 })}
          />
        )}
      </QueryView>
    </Column>
  );
};

const styles = StyleSheet.create({
  viewer: { minHeight: 200 },
});

export default PrescriptionViewer;
