import { useShareFileMutation } from '../../api/files';
import Button from './Button';

/** Shares a PDF or CSV from the server. `file` is `{url, params, name}`. */
const ShareButton = ({ file, ...button }) => {
  const [share] = useShareFileMutation();

  return <Button kind="secondary" icon="share" {...button} onPress={() => share(file)} />;
};

export default ShareButton;
