import {fork} from 'node:child_process';
import {once} from 'node:events';
import {QueryClientProvider, timeoutManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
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

/** Text that a screen shows only with its content, not while it is loading, empty or failed. */
const EXPECTED_TEXT_BY_SCREEN = {
  Welcome: 'Continue with e-mail',
  EmailEntry: 'Send me a code',
  CodeEntry: 'Check your e-mail',
  Onboarding: 'Birth date',
  Suspended: 'Your account is suspended',
  DeleteAccount: 'Delete my account',
  Tabs: 'Rooftop Jazz',
  Events: 'Rooftop Jazz',
  Explore: 'Shown first',
  Tribes: 'See you there',
  Messages: 'Maya',
  You: 'Admin review',
  EventDetail: 'Why people are going',
  EventForm: 'Edit event',
  Attendees: 'Maya',
  MyEvents: 'Rooftop Jazz',
  Profile: 'Maya',
  Match: 'Maya',
  RomanticPreferences: 'Your gender',
  SmallGroup: 'Maya',
  TribeChat: 'See you there',
  TribeMembers: 'Maya',
  TribeDetail: 'Maya',
  TribeForm: 'Edit tribe',
  TribeInvite: 'Sunday runners',
  DiscoverTribes: 'Sunday runners',
  TribeModeration: 'See you there',
  TribeReviewQueue: 'See you there',
  TribeActionLog: 'blocked words',
  Conversation: 'Rooftop Jazz',
  Requests: 'Rui',
  SafetyNumber: 'Mark as verified',
  Notifications: 'Rui',
  EditProfile: 'Save profile',
  ChangeCity: /Portugal · \d+ event/,
  BlockedPeople: 'Bruno',
  Credits: 'GeoNames',
  AdminReview: 'Maya',
  AdminReport: 'Maya',
  AdminSuspensions: 'Otto',
  AdminActionLog: 'Otto',
};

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

/** Waits until `component` shows the content of screen `name` and its queries have settled. */
async function waitForScreen(name, component) {
  expect(EXPECTED_TEXT_BY_SCREEN).toHaveProperty(name);
  const instance = await waitFor(
    () => screen.UNSAFE_getByType(component),
    WAIT_OPTIONS,
  );
  await waitFor(() => {
    const matches = within(instance).queryAllByText(
      EXPECTED_TEXT_BY_SCREEN[name],
      {exact: false},
    );
    if (matches.length === 0) {
      throw new Error(`screen ${name} does not show its expected text`);
    }
  }, WAIT_OPTIONS);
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
  return (await waitForScreen(...Object.entries(screens)[0])).props.navigation;
}

test.each([
  ['signedOut', signedOutScreens],
  ['withoutProfile', onboardingScreens],
  ['suspended', suspendedScreens],
  ['admin', mainScreens],
])(
  'renders every stack screen with content for session %s',
  async (sessionName, screens) => {
    const navigation = await startApp(sessionName, screens);

    for (const [name, component] of Object.entries(screens).slice(1)) {
      act(() => navigation.push(name, sample.routeParams));
      await waitForScreen(name, component);
      act(() => navigation.popToTop());
    }
  },
);

test('renders every tab with content', async () => {
  const navigation = await startApp('admin', mainScreens);

  for (const name of TAB_NAMES) {
    act(() => navigation.navigate('Tabs', {screen: name}));
    await waitForScreen(name, mainScreens.Tabs);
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

test('completes a mention when a deletion and its selection event arrive in one batch', async () => {
  const navigation = await startApp('admin', mainScreens);
  act(() => navigation.push('TribeChat', sample.routeParams));
  await waitForScreen('TribeChat', mainScreens.TribeChat);
  const getInput = () => screen.getByLabelText('Message the tribe');
  fireEvent.changeText(getInput(), '@May');

  const {onChangeText, onSelectionChange} = getInput().props;
  act(() => {
    onChangeText('@Ma');
    onSelectionChange({nativeEvent: {selection: {start: 3, end: 3}}});
  });
  fireEvent.press(
    await screen.findByLabelText('Mention Maya', {}, WAIT_OPTIONS),
  );

  expect(getInput().props.value).toBe('@Maya ');
});

test('offers a restart when the keychain fails at launch', async () => {
  const platform = createNativePlatform(sample.serverUrl);
  await deleteSession(platform.secureStorage);
  jest
    .spyOn(platform.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('the keychain is unavailable'));
  render(<App platform={platform} />);

  fireEvent.press(
    await screen.findByLabelText('Restart Samewhere', {}, WAIT_OPTIONS),
  );
  // React has logged the error that the boundary caught.
  consoleError.mockClear();

  await waitForScreen('Welcome', signedOutScreens.Welcome);
});
