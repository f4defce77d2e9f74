import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { Button, Dialog, SplitView, Text } from '../../src/components';
import i18n from '../../src/i18n';
import NavigationRoot from '../../src/navigation/NavigationRoot';
import SectionNavigator from '../../src/navigation/SectionNavigator';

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
