import { DRAWER_PULSE } from '@ambervial/domain/printing/printers';
import { ask } from '../api/api';
import { jobMoved } from './slices/printJobsSlice';

const keyOf = ({ url, params }) => JSON.stringify([url, params]);

export const selectPrintStatus = (state, paper) => state.printJobs[keyOf(paper)];

/** Gives whether it sent the job. It skips one that is under way, and with `once`, one that was sent before. */
const sendJob =
  (printer, { key, once, dataFrom }) =>
  async (dispatch, getState, { device }) => {
    const status = getState().printJobs[key];
    if (status === 'sending' || (once && status === 'sent')) {
      return false;
    }
    dispatch(jobMoved({ key, status: 'sending' }));
    try {
      await device.printer.send(printer, await dataFrom(dispatch));
    } catch (error) {
      dispatch(jobMoved({ key, status: 'failed' }));
      throw error;
    }
    dispatch(jobMoved({ key, status: 'sent' }));
    return true;
  };

export const printPaper = (printer, paper, { once }) => {
  const { url, jobUrl = url, params } = paper;
  const request = { url: jobUrl, params: { ...params, printer: printer.model } };
  const dataFrom = async dispatch => (await dispatch(ask(request))).data;
  return sendJob(printer, { key: keyOf(paper), once, dataFrom });
};

export const openDrawer = (printer, paymentId) =>
  sendJob(printer, { key: `drawer ${paymentId}`, once: true, dataFrom: () => DRAWER_PULSE });
