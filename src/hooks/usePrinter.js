import { Refusal } from '@ambervial/domain/errors';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useShareFileMutation } from '../api/files';
import { openDrawer, printPaper } from '../redux/printActions';
import { toast } from '../utils/toast';

/**
 * This tablet's 'receipt' or 'label' printer. A `paper` is `{url, params, name}` of a PDF, with a `jobUrl` if its print
 * job is elsewhere. Failures are shown and never thrown, since what was sold or dispensed stands either way.
 */
export const usePrinter = kind => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const printer = useSelector(state => state.printers[kind]);
  const [shareFile] = useShareFileMutation();

  const report = (error, action) =>
    toast(
      error instanceof Refusal ? t(error.code) : t('printing.notPrinted', { cause: error.message }),
      { isError: true, action },
    );

  const share = async ({ url, params, name }) => {
    await shareFile({ url, params, name }).unwrap().catch(report);
  };

  const attempt = (work, paper, { once = false } = {}) =>
    work({ once }).catch(error =>
      report(error, [
        ...(paper?.name
          ? [{ kind: 'secondary', label: t('common.sharePdf'), onPress: () => share(paper) }]
          : []),
        { label: t('common.retry'), onPress: () => attempt(work, paper, { once: true }) },
      ]),
    );

  /** Without a printer, it opens the share sheet. It promises true if the printer took the job. */
  const print = paper =>
    printer
      ? attempt(options => dispatch(printPaper(printer, paper, options)), paper)
      : share(paper);

  /** Opens the drawer for cash and prints the `receipt`, as far as the printer is set to, and once at most. */
  const followPayment = ({ id, payments }, receipt) =>
    attempt(async () => {
      if (printer?.opensDrawer && payments.some(({ method }) => method === 'cash')) {
        await dispatch(openDrawer(printer, id));
      }
      if (printer?.isAutomatic && receipt) {
        await dispatch(printPaper(printer, receipt, { once: true }));
      }
    });

  return { printer, print, followPayment };
};
