import { readingWords } from '@ambervial/domain/health/readingWords';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** `t` and `format`, with the words for readings in the person's units. */
export const useReadingWords = () =>
  readingWords({ t: useTranslation().t, format: useFormat(), profile: useWorkspace().profile });
