import { usePreviewImportMutation } from '../../../api/imports';
import ImportColumnsForm from './components/ImportColumnsForm';

/** Its params are a draft: the `file`, its `preview` and, on the way back from a review, the `answers` given before. */
const ImportColumnsScreen = ({ navigation, route }) => {
  const { file, preview } = route.params;
  const [readPreview] = usePreviewImportMutation();

  const setHasHeader = async hasHeader =>
    navigation.setParams({
      preview: await readPreview({ file, hasHeader }).unwrap(),
      answers: undefined,
    });

  return <ImportColumnsForm key={preview.hasHeader} {...route.params} onHasHeader={setHasHeader} />;
};

export default ImportColumnsScreen;
