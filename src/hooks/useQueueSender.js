import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sendQueue } from '../redux/queueActions';
import { useOnForeground } from './useOnForeground';
import { useOnline } from './useOnline';

const RETRY_MS = 5000;

/** Sends the offline queue at start, on reconnecting and on returning to the app, and retries while it holds any. */
export const useQueueSender = () => {
  const dispatch = useDispatch();
  const isOnline = useOnline();
  const hasWaiting = useSelector(state => state.queue.some(item => !item.refusal));

  useOnForeground(() => dispatch(sendQueue()));
  useEffect(() => {
    dispatch(sendQueue());
  }, [dispatch, isOnline]);

  useEffect(() => {
    let isWanted = isOnline && hasWaiting;
    let timer;
    const retryLater = () => {
      timer = isWanted && setTimeout(() => dispatch(sendQueue()).then(retryLater), RETRY_MS);
    };
    retryLater();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, isOnline, hasWaiting]);
};
