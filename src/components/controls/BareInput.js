import { useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';
import { useEnterGuard } from './useEnterGuard';
import { useScanWatch } from './useScanWatch';

/**
 * React Native's TextInput, made to act alike on every platform and to heed the idle lock. With `onScan(code, typed)`,
 * a scanned barcode is taken out of the text and not submitted. `followsEnter` suits a field that Enter can open.
 */
const BareInput = ({
  ref,
  value,
  selectTextOnFocus,
  followsEnter,
  onFocus,
  onScan,
  onSubmitEditing,
  ...props
}) => {
  const { isLocked, noteActivity } = useIdleLock();
  const input = useRef();
  const enterGuard = useEnterGuard(followsEnter);
  const scanWatch = useScanWatch(value);
  useImperativeHandle(ref, () => input.current, []);

  // iOS selects after a tap, but not after `autoFocus` or Tab. A browser needs no help, and has no such command.
  const focus = event => {
    if (selectTextOnFocus) {
      input.current?.setSelection?.(0, value.length);
    }
    scanWatch.noteFocus();
    onFocus?.(event);
  };

  const noteTyping = () => {
    enterGuard.noteTyping();
    scanWatch.noteTyping();
    noteActivity();
  };

  const submit = event => {
    if (!enterGuard.isNewPress(event.nativeEvent)) {
      return;
    }
    const scan = onScan && scanWatch.scanIn(event.nativeEvent.text);
    if (scan) {
      props.onChangeText(scan.typed);
      onScan(scan.code, scan.typed);
    } else {
      onSubmitEditing?.(event);
    }
  };

  return (
    <TextInput
      ref={input}
      value={value}
      readOnly={isLocked}
      // Android would select again when the field next changes size, in the middle of typing.
      selectTextOnFocus={selectTextOnFocus && Platform.OS !== 'android'}
      onFocus={focus}
      onChange={noteTyping}
      onSubmitEditing={(onSubmitEditing || onScan) && submit}
      {...props}
    />
  );
};

export default BareInput;
