import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { setI18n } from 'react-i18next';
import { TextInput as NativeTextInput, Platform } from 'react-native';
import SearchBar from '../../src/components/controls/SearchBar';
import TextInput from '../../src/components/form/TextInput';
import i18n from '../../src/i18n';

setI18n(i18n);

// React Native's TextInput has this command, and its mock lacks it.
const setSelection = jest.fn();
Object.assign(NativeTextInput.prototype, { setSelection });

const field = () => screen.getByLabelText('Field');

afterEach(() => {
  jest.restoreAllMocks();
  setSelection.mockClear();
});

describe.each(['ios', 'android'])('on %s', os => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test('a field that takes the focus by itself selects its text, so that typing replaces it', () => {
    render(<TextInput autoFocus selectTextOnFocus label="Field" value={10} />);
    fireEvent(field(), 'focus');

    expect(setSelection.mock.calls).toEqual([[0, 2]]);
  });

  test('other fields keep their caret', () => {
    render(<TextInput autoFocus label="Field" value="Amlodipine" />);
    fireEvent(field(), 'focus');

    expect(setSelection).not.toHaveBeenCalled();
  });
});

test('Android is not asked to select, which it would do again when typing widens the field', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<TextInput selectTextOnFocus label="Field" value={10} />);

  expect(field().props.selectTextOnFocus).toBe(false);
});

describe.each([
  ['search bar', SearchBar],
  ['form’s field', TextInput],
])('in a %s on Android', (name, Input) => {
  const ref = createRef();
  let submitted;

  const enter = (text, afterMs = 0) => {
    jest.advanceTimersByTime(afterMs);
    fireEvent(field(), 'submitEditing', { nativeEvent: { text } });
  };
  // The keypad's Enter is reported as it goes down and as it comes up, by when the field may be empty.
  const scan = code => {
    fireEvent(field(), 'change', { nativeEvent: { text: code } });
    enter(code);
    enter('', 20);
  };

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    submitted = [];
    const submit = ({ nativeEvent }) => submitted.push(nativeEvent.text);
    render(<Input ref={ref} label="Field" value="" onSubmitEditing={submit} />);
  });

  test('each of two quick scans of one code counts once', () => {
    scan('5012345678900');
    scan('5012345678900');

    expect(submitted).toEqual(['5012345678900', '5012345678900']);
  });

  test('an Enter that is held down counts once, and the next press counts again', () => {
    [0, 500, 50, 50, 50, 50].forEach(afterMs => enter('5', afterMs));
    expect(submitted).toEqual(['5']);

    enter('7', 1000);
    expect(submitted).toEqual(['5', '7']);
  });

  test('the ref reaches the native field', () => {
    expect(ref.current).toBeInstanceOf(NativeTextInput);
  });
});
