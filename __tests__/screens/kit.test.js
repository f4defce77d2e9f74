import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { Button, Dialog, SplitView, Text } from '../../src/components';
import Toasts from '../../src/components/feedback/Toasts';
import i18n from '../../src/i18n';
import NavigationRoot from '../../src/navigation/NavigationRoot';
import SectionNavigator from '../../src/navigation/SectionNavigator';
import { hideToast, toast } from '../../src/utils/toast';

const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const modalCount = () => screen.UNSAFE_queryAllByType(Modal).length;

const Menu = ({ items }) =>
  items.map(({ name, open }) => <Button key={name} label={name} onPress={open} />);

const renderSections = screens =>
  render(
    <NavigationRoot>
      <SectionNavigator
        sections={Object.keys(screens).map(name => ({ name }))}
        screens={screens}
        Menu={Menu}
      />
    </NavigationRoot>,
    { wrapper },
  );

beforeAll(() => i18n.changeLanguage('en'));
beforeEach(() => pass(1000));

test('a crash stays inside its screen, which can be tried again', async () => {
  const reports = jest.spyOn(console, 'error').mockImplementation();
  const order = {};
  renderSections({ Faulty: () => <Text>{order.customer.name}</Text>, Sound: () => null });

  expect(screen.getByText(i18n.t('common.crash.title'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sound' })).toBeOnTheScreen();
  reports.mockRestore();

  order.customer = { name: 'Ada' };
  fireEvent.press(screen.getByRole('button', { name: i18n.t('common.retry') }));
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
});

test('Android’s back button closes a detail that covers its list', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderSections({ List: () => <SplitView detail={<Text>Ada</Text>} onClose={onClose} /> });
  await pass(0);

  expect(listen.mock.calls.reverse().some(([, handle]) => handle())).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
  platform.restore();
});

test('on iOS, a dialog over a dialog takes no second Modal', async () => {
  render(
    <Dialog title="Edit">
      <Dialog title="Discard?" />
    </Dialog>,
    { wrapper },
  );
  await pass(0);

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(modalCount()).toBe(1);
});

test('on iOS, a dialog waits for the one before it to close', async () => {
  render(<Dialog key="scan" title="Scan" />, { wrapper });
  await pass(0);
  screen.rerender(<Dialog key="count" title="Count" />);
  await pass(0);
  expect(modalCount()).toBe(0);

  await pass(100);
  expect(screen.getByText('Count')).toBeOnTheScreen();
  expect(modalCount()).toBe(1);
});

describe('a toast in a dialog', () => {
  const Page = ({ isPaying }) => (
    <>
      <Toasts />
      {isPaying && <Dialog title="Pay" />}
    </>
  );

  beforeEach(async () => {
    render(<Page isPaying />, { wrapper });
    await pass(0);
    act(() => toast('Paid'));
  });

  test.each([0, 1000])('outlives the dialog when that closes %i ms later', async ms => {
    await pass(ms);
    screen.rerender(<Page />);
    expect(screen.getByText('Paid')).toBeOnTheScreen();

    await pass(3500);
    expect(screen.queryByText('Paid')).toBeNull();
  });

  test.each([
    ['has run out', () => pass(3500)],
    ['was hidden', () => act(hideToast)],
  ])('does not come back once it %s', async (_, end) => {
    await end();
    screen.rerender(<Page />);
    expect(screen.queryByText('Paid')).toBeNull();
  });
});

describe('a toast with several windows open', () => {
  const Page = ({ isPaying, isAsking }) => (
    <>
      <Toasts />
      {isPaying && <Dialog title="Pay">{isAsking && <Dialog title="PIN" />}</Dialog>}
    </>
  );
  const open = async windows => {
    screen.rerender(<Page {...windows} />);
    await pass(200);
  };
  const inDialog = title => within(screen.UNSAFE_getByProps({ title }));

  beforeEach(() => {
    render(<Page />, { wrapper });
    act(() => toast('Held'));
  });

  test('shows in a dialog, also after one under it has run out', async () => {
    await open({ isPaying: true });
    await pass(3500);
    act(() => toast('Added'));
    expect(inDialog('Pay').getByText('Added')).toBeOnTheScreen();
  });

  test('shows in the upper of two dialogs, also after both were drawn again', async () => {
    await open({ isPaying: true });
    await open({ isPaying: true, isAsking: true });
    await open({ isPaying: true, isAsking: true });
    act(() => toast('Wrong PIN'));
    expect(inDialog('PIN').getByText('Wrong PIN')).toBeOnTheScreen();
  });

  test('is hidden under a dialog too', async () => {
    await open({ isPaying: true });
    act(hideToast);
    expect(screen.queryByText('Held', { includeHiddenElements: true })).toBeNull();
  });
});

test('a date, like a strength, is never split over two lines', () => {
  const texts = {
    'Due 2 Mar 2027, 14:05': 'Due 2_Mar_2027, 14:05',
    'Monday 30 September': 'Monday 30_September',
    'du 1er févr. 2027 au 3 août 2027': 'du 1er_févr._2027 au 3_août_2027',
    'Lot 12 · exp. janv. 2028': 'Lot 12 · exp. janv._2028',
    '2 marques de 500 mg': '2 marques de 500_mg',
  };
  const drawn = text =>
    render(<Text>{text}</Text>)
      .toJSON()
      .children[0].replaceAll('\u00a0', '_');

  expect(Object.keys(texts).map(drawn)).toEqual(Object.values(texts));
});

test('a dialog stays clear of a keyboard that was already up', async () => {
  const raised = () =>
    screen.root.findAll(node =>
      [node.props.style].flat().some(style => style?.marginBottom === 300),
    );
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  render(<Dialog title="Pay" />, { wrapper });
  await pass(0);
  expect(raised()).not.toHaveLength(0);

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(raised()).toHaveLength(0);
});
