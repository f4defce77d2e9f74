import { LIMITS } from '@ambervial/domain/limits';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Column from '../layout/Column';
import Panes from '../layout/Panes';
import Screen from '../layout/Screen';
import Tips from '../lists/Tips';
import PastImports from './PastImports';
import SheetInvitation from './SheetInvitation';

/** An importer's first screen, with its words under `texts`. It hands a file to the `reviewScreen`, a `SheetReview`. */
const SheetImport = ({ texts, tips, reviewScreen, readPreview, ...past }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const review = async file =>
    navigation.navigate(reviewScreen, { file, preview: await readPreview({ file }).unwrap() });

  return (
    <Screen title={t(`${texts}.title`)}>
      <Panes weights={[3, 2]}>
        <Column gap={4}>
          <SheetInvitation
            title={t(`${texts}.invitation`)}
            message={t('imports.sheet.limits', {
              megabytes: LIMITS.importMegabytes,
              rows: LIMITS.importRows,
            })}
            onPick={review}
          />
          <PastImports texts={texts} {...past} />
        </Column>
        <Tips title={t(`${texts}.tipsTitle`)} texts={`${texts}.tip`} icons={tips} />
      </Panes>
    </Screen>
  );
};

export default SheetImport;
