import { LABEL_SIZES } from '@ambervial/domain/labels/labelSizes';
import { useTranslation } from 'react-i18next';
import { useChangeLabelSizeMutation } from '../../../api/labels';
import { MenuButton } from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';

const LabelSizeButton = () => {
  const { t } = useTranslation();
  const { branch } = useWorkspace();
  const [changeLabelSize] = useChangeLabelSizeMutation();
  const [change, isBusy] = useAction(async labelSize => {
    await changeLabelSize({ branchId: branch.id, labelSize }).unwrap();
    toast(t('labels.sizeSaved'));
  });

  return (
    <MenuButton
      kind="link"
      title={t('labels.sizeTitle')}
      options={Object.entries(LABEL_SIZES).map(([value, size]) => ({
        value,
        label: t('labels.size', size),
      }))}
      value={branch.labelSize}
      busy={isBusy}
      onChange={change}
    />
  );
};

export default LabelSizeButton;
