import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner, Button } from '../../../../components';
import { discardQueued } from '../../../../redux/queueActions';

/** Whatever was queued offline and then refused, until the person has seen it. */
const NotSavedNotices = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return useSelector(state => state.queue)
    .filter(item => item.refusal)
    .map(({ key, label, refusal }) => (
      <Banner
        key={key}
        tone="danger"
        title={label ? t('today.notSaved', { label }) : t('today.entryNotSaved')}
        message={refusal}
        action={
          <Button
            kind="secondary"
            label={t('today.dismiss')}
            onPress={() => dispatch(discardQueued(key))}
          />
        }
      />
    ));
};

export default NotSavedNotices;
