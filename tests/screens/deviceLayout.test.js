import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';
import { SCREEN_MARGIN } from '../../src/theme/metrics';
import { registerCleanup } from '../support/cleanup';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';
import { createClassFixture, createTestContext } from '../support/testRegister';

const INITIAL_WINDOW = Dimensions.get('window');
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };

function resizeWindow(size) {
  act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...size } }));
}

function setSafeAreaInsets(edgeInsets) {
  const insets = { top: 0, right: 0, bottom: 0, left: 0, ...edgeInsets };
  for (const provider of screen.UNSAFE_getAllByType('RNCSafeAreaProvider')) {
    fireEvent(provider, 'insetsChange', { nativeEvent: { insets } });
  }
}

async function openMemberBesideList() {
  resizeWindow(TABLET_LANDSCAPE);
  const { context } = await createClassFixture({ names: ['Inès Aubert', 'Léo Petit'] });
  await renderApp(context, '/members');
  await pressControl(/^Inès Aubert/);
}

afterEach(() => resizeWindow(INITIAL_WINDOW));

test('lets the keyboard cover the bottom inset of a form', async () => {
  const [windowHeight, keyboardHeight, bottomInset] = [844, 336, 34];
  await renderApp(await createTestContext(), '/members/new');
  setSafeAreaInsets({ bottom: bottomInset });
  const [view] = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1).children;
  const layout = { y: 0, height: windowHeight };
  fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout } });

  const endCoordinates = { screenY: windowHeight - keyboardHeight };
  DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates });
  await advanceTime();

  expect(view.props.style).toContainEqual({ paddingBottom: keyboardHeight - bottomInset });
});

test('keeps a sheet clear of a navigation bar at its side', async () => {
  const rightInset = 48;
  resizeWindow({ width: 640, height: 360 });
  await renderApp(await createTestContext(), '/members/new');
  setSafeAreaInsets({ right: rightInset });

  await pressControl(/^Birth date, /);

  expect(await screen.findByLabelText('Birth date')).toHaveStyle({
    paddingLeft: SCREEN_MARGIN,
    paddingRight: rightInset + SCREEN_MARGIN,
  });
});

test('hides the list from screen readers when a rotation covers it', async () => {
  await openMemberBesideList();
  const row = screen.getByRole('button', { name: /^Léo Petit/ });

  resizeWindow(TABLET_PORTRAIT);

  expect(row).toBeOnTheScreen();
  expect(row).not.toBeVisible();
});

test("closes a sheet before the detail pane on Android's back action after a rotation", async () => {
  registerCleanup(jest.replaceProperty(Platform, 'OS', 'android').restore);
  await openMemberBesideList();
  const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press(screen.getAllByRole('button', { name: 'More actions' }).at(-1));
  await advanceTime();
  resizeWindow(TABLET_PORTRAIT);

  const [, latestHandler] = subscribeSpy.mock.lastCall;
  act(() => {
    latestHandler();
  });

  expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
