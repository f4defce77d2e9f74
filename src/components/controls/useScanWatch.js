import { findScan } from '@ambervial/domain/sales/typedCodes';
import { useRef } from 'react';

/** A scanner's keys come closer together than this, and a person's do not. */
export const SCANNER_GAP_MS = 80;

/** Follows how a field's text comes in, so that a scan can be told from typing. */
export const useScanWatch = value => {
  const typing = useRef({ atFocus: value, before: value, keys: 0, lastKeyAt: 0 });

  return {
    noteFocus: () => {
      typing.current = { atFocus: value, before: value, keys: 0, lastKeyAt: 0 };
    },
    noteTyping: () => {
      const { atFocus, before, keys, lastKeyAt } = typing.current;
      const now = Date.now();
      const burst =
        now - lastKeyAt < SCANNER_GAP_MS ? { before, keys: keys + 1 } : { before: value, keys: 1 };
      typing.current = { atFocus, ...burst, lastKeyAt: now };
    },
    scanIn: text => findScan(text, typing.current),
  };
};
