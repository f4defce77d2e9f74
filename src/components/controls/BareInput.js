import { useImperativeHandle, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useIdleLock } from '../../hooks/useIdleLock';

// Longer than a held key takes to start repeating.
const SAME_PRESS_MS = 600;

/** React Native's TextInput, made to act alike on every platform and to heed the idle lock. */
const BareInput = ({ ref, value, selectTextOnFocus, onFocus, onSubmitEditing, ...props }) => {
  const { isLocked, noteActivity } = useIdleLock();
  const isAndroid = Platform.OS === 'android';
  const input = useRef();
  const lastEnterAt = useRef(0);
  useImperativeHandle(ref, () => input.current, []);

  // iOS selects after a tap, but not after `autoFocus` or Tab. A browser needs no help, and has no such command.
  const focus = event => {
    if (selectTextOnFocus) {
      input.current?.setSelection?.(0, value.length);
    }
    onFocus?.(event);
  };

  const noteTyping = () => {
    lastEnterAt.current = 0;
    noteActivity();
  };

  // Android submits as the keypad's Enter goes down, and again as it comes up. Some scanners end with that key.
  const submit = event => {
    const isSamePress = isAndroid && Math.abs(Date.now() - lastEnterAt.current) < SAME_PRESS_MS;
    lastEnterAt.current = Date.now();
    if (!isSamePress) {
      onSubmitEditing(event);
    }
  };

  return (
    <TextInput
      ref={input}
      value={value}
      readOnly={isLocked}
      // Android would select again when the field next changes size, in the middle of typing.
      selectTextOnFocus={selectTextOnFocus && !isAndroid}
      onFocus={focus}
      onChange={noteTyping}
      onSubmitEditing={onSubmitEditing && submit}
      {...props}
    />
  );
};

export default BareInput;
