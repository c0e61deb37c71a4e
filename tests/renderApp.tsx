import { toast } from '@backpackapp-io/react-native-toast';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { type Adapters, AdaptersContext } from '@/adapters';
import type { CompanyListItem, Role } from '@/generated';
import { i18n } from '@/i18n';
import { probeServer, useConnectivityStore } from '@/net/connectivity';
import { useLanguageStore } from '@/state/language';
import { useSessionStore } from '@/state/session';
import { writeSignedInUser } from '@/storage/signedInUser';

import { buildCompany, buildUser, COMPANY_PATH } from './builders/accounts';
import { createFakeAdapters } from './fakes/adapters';
import { fakeSocket } from './fakes/socket';
import { buildPage, defaultHttpMock, httpMock, matchPath } from './httpMock';

jest.mock('socket.io-client', () => ({ io: () => jest.requireActual('./fakes/socket').fakeSocket }));

const START_TIME = new Date('2027-01-11T12:00:00Z');

// In fake time, so a busy machine cannot cause a timeout.
configure({ asyncUtilTimeout: 3000 });
notifyManager.setScheduler(queueMicrotask);

function resetMemory() {
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectivityStore.setState(useConnectivityStore.getInitialState());
  useLanguageStore.setState(useLanguageStore.getInitialState());
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  toast.remove();
  fakeSocket.reset();
  resetMemory();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
});

interface RenderOptions {
  /** The role of the signed-in user, or null to start signed out. */
  role?: Role | null;
  company?: Partial<CompanyListItem>;
  adapters?: Partial<Adapters>;
}

/** Renders the whole app at `path`. */
export async function renderApp(path: string, { role = 'owner', ...options }: RenderOptions = {}) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  if (role) {
    const user = buildUser(role);
    const company = buildCompany(role, options.company);
    defaultHttpMock.onGet('/me').reply(200, user);
    defaultHttpMock.onGet(COMPANY_PATH).reply(200, company);
    defaultHttpMock.onGet(matchPath('/companies')).reply(200, buildPage([company]));
    await adapters.tokenStore.writeToken('token');
    await writeSignedInUser(user);
  }
  render(
    <AdaptersContext value={adapters}>
      <ExpoRoot context={getMockContext('./src/app')} location={path} />
    </AdaptersContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return { adapters };
}

/** Unmounts the app and drops its state from memory, so that the next `renderApp` starts from storage. */
export async function terminateApp() {
  await screen.unmountAsync();
  resetMemory();
}

export async function setServerReachable(isReachable: boolean) {
  if (isReachable) httpMock.onGet('/health').reply(200);
  else httpMock.onGet('/health').networkError();
  await act(async () => probeServer());
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}`));
  await act(async () => fireEvent.changeText(screen.getByTestId('date-picker'), date));
}
