import { useTranslation } from 'react-i18next';
import { useShareFileMutation } from '../../api/files';
import Button from './Button';
import ToolButton from './ToolButton';

/** Fetches `url` as a 'pdf' or 'csv' `format` and hands it to the share sheet as `fileName`. */
const ShareButton = ({ format, url, params, fileName, as: PdfButton = Button, ...button }) => {
  const { t } = useTranslation();
  const [shareFile] = useShareFileMutation();
  const share = () => shareFile({ url, params: { ...params, format }, name: fileName });

  return format === 'csv' ? (
    <ToolButton icon="download" label={t('common.exportCsv')} {...button} onPress={share} />
  ) : (
    <PdfButton
      kind="secondary"
      icon="share-variant"
      label={t('common.sharePdf')}
      {...button}
      onPress={share}
    />
  );
};

export default ShareButton;
