import {fork} from 'node:child_process';
import {once} from 'node:events';
import {QueryClientProvider, timeoutManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import axios from 'axios';
import nodeAxios from 'axios/dist/node/axios.cjs';
import {BackHandler} from 'react-native';
import {App} from '../src/App';
import {signedOutScreens, suspendedScreens} from '../src/features/auth/screens';
import {onboardingScreens} from '../src/features/onboarding/screens';
import {createNativePlatform} from '../src/platform/native';
import {mainScreens} from '../src/root/mainScreens';
import {
  deleteSession,
  saveSession,
} from '../src/services/session/sessionStorage';

const WAIT_OPTIONS = {timeout: 30_000};
const TAB_NAMES = ['Events', 'Explore', 'Tribes', 'Messages', 'You'];

// React Native's XMLHttpRequest needs a native module.
axios.defaults.adapter = nodeAxios.getAdapter('http');

// Garbage collection timers of the query cache would keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

let serverProcess;
let sample;

beforeAll(async () => {
  serverProcess = fork(`${__dirname}/sampleServer.mts`, {
    execArgv: ['--import=tsx'],
  });
  [sample] = await once(serverProcess, 'message');
  expect(sample.error).toBeUndefined();
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

const consoleError = jest.spyOn(console, 'error').mockImplementation();

function getQueryClient() {
  return screen.UNSAFE_queryAllByType(QueryClientProvider).at(-1)?.props.client;
}

afterEach(() => {
  // Responses of a real server arrive outside act().
  const errors = consoleError.mock.calls.filter(
    ([message]) => !/not wrapped in act/.test(message),
  );
  consoleError.mockClear();
  expect(errors).toEqual([]);
});

function listTextOutsideTextElements(nodes) {
  return [nodes ?? []].flat().flatMap(node => {
    if (typeof node === 'string') {
      return node;
    }
    return node.type.startsWith('Text')
      ? []
      : listTextOutsideTextElements(node.children);
  });
}

/** Waits until `component` is mounted and its queries have settled. */
async function waitForScreen(component) {
  const instance = await waitFor(
    () => screen.UNSAFE_getByType(component),
    WAIT_OPTIONS,
  );
  await waitFor(
    () => expect(getQueryClient()?.isFetching() ?? 0).toBe(0),
    WAIT_OPTIONS,
  );
  expect(listTextOutsideTextElements(screen.toJSON())).toEqual([]);
  return instance;
}

/** Renders the app on its native adapters, and returns the stack's navigation. */
async function startApp(sessionName, screens) {
  const platform = createNativePlatform(sample.serverUrl);
  const session = sample.sessions[sessionName];
  await (session
    ? saveSession(platform.secureStorage, session)
    : deleteSession(platform.secureStorage));
  render(<App platform={platform} />);
  return (await waitForScreen(Object.values(screens)[0])).props.navigation;
}

test.each([
  ['signedOut', signedOutScreens],
  ['withoutProfile', onboardingScreens],
  ['suspended', suspendedScreens],
  ['admin', mainScreens],
])(
  'renders every stack screen without an error for session %s',
  async (sessionName, screens) => {
    const navigation = await startApp(sessionName, screens);

    for (const [name, component] of Object.entries(screens).slice(1)) {
      act(() => navigation.push(name, sample.routeParams));
      await waitForScreen(component);
      act(() => navigation.popToTop());
    }
  },
);

test('renders every tab without an error', async () => {
  const navigation = await startApp('admin', mainScreens);

  for (const name of TAB_NAMES) {
    act(() => navigation.navigate('Tabs', {screen: name}));
    await waitForScreen(mainScreens.Tabs);
    expect(
      screen.getByRole('tab', {name: new RegExp(`^${name}`), selected: true}),
    ).toBeOnTheScreen();
  }
});

test('goes back one step of the event form, then asks about the draft, on the hardware back button', async () => {
  const backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
  const pressBack = () =>
    act(() => void [...backListeners].findLast(listener => listener()));
  await startApp('admin', mainScreens);
  fireEvent.press(screen.getByLabelText('New event'));
  fireEvent.changeText(
    await screen.findByLabelText('Title', {}, WAIT_OPTIONS),
    'Quiz night',
  );
  fireEvent.press(screen.getByRole('radio', {name: 'Comedy'}));
  fireEvent.press(screen.getByLabelText('Next: when and where'));
  expect(screen.getByLabelText('Venue')).toBeOnTheScreen();

  pressBack();
  expect(screen.getByDisplayValue('Quiz night')).toBeOnTheScreen();

  pressBack();
  expect(
    await screen.findByText('Keep your draft?', {}, WAIT_OPTIONS),
  ).toBeOnTheScreen();
});
