import { buildCreateApi, coreModule, reactHooksModule } from '@reduxjs/toolkit/query/react';
import { useDispatch, useSelector, useStore } from 'react-redux';

// These appear in a hook's result as its request starts, which would draw each new screen twice.
const BOOKKEEPING = new Set([
  'endpointName',
  'originalArgs',
  'direction',
  'requestId',
  'startedSeq',
  'startedTimeStamp',
]);

const showsTheSame = (one, other) =>
  one === other ||
  Object.keys({ ...one, ...other }).every(key => one[key] === other[key] || BOOKKEEPING.has(key));

const useResult = selector => useSelector(selector, showsTheSame);

/** RTK Query's `createApi`, with hooks that do not redraw for a request's bookkeeping. */
export const createApi = buildCreateApi(
  coreModule(),
  reactHooksModule({ hooks: { useDispatch, useStore, useSelector: useResult } }),
);
