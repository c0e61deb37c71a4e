import { act, screen, userEvent, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { pressButton, renderApp } from '@tests/renderApp';
import { useSessionStore } from '@/state/session';
import { showSuccess } from '@/ui/feedback';

async function openLanguageSheet() {
  await renderApp('/profile');
  await pressButton(/^Language/);
  return screen.findByTestId('sheet');
}

test("the system's Back returns from another tab to the chat", async () => {
  await renderApp(`${COMPANY_PATH}/archive`);
  await screen.findByRole('button', { name: 'Archive', selected: true });
  await act(async () => router.back());
  expect(await screen.findByRole('button', { name: 'Chat', selected: true })).toBeOnTheScreen();
});

test("the system's Back leaves the app from the chat", async () => {
  await renderApp(`${COMPANY_PATH}/chat`);
  await screen.findByRole('button', { name: 'Chat', selected: true });
  expect(router.canGoBack()).toBe(false);
});

test("the header's Back returns from any tab of a client to the staff's own tabs", async () => {
  await renderApp('/staff/tasks', { role: 'primary' });
  await screen.findByRole('button', { name: 'Clients' });
  await act(async () => router.push(`${COMPANY_PATH}/archive`));
  await screen.findByRole('button', { name: 'Archive', selected: true });
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Tasks', selected: true })).toBeOnTheScreen();
});

test('the session survives when Android mounts the app again', async () => {
  await renderApp('/profile');
  await screen.findByRole('button', { name: /^Language/ });
  const { session } = useSessionStore.getState();
  screen.unmount();
  await renderApp('/profile');
  await screen.findByRole('button', { name: /^Language/ });
  expect(useSessionStore.getState().session?.queryClient).toBe(session?.queryClient);
});

test('a sheet closes when another screen opens', async () => {
  await openLanguageSheet();
  await act(async () => router.push('/notifications'));
  expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull();
});

test('a sheet closes on a press outside it', async () => {
  await openLanguageSheet();
  await userEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  expect(screen.queryByTestId('sheet')).toBeNull();
});

test('a toast appears once, above an open sheet', async () => {
  const sheet = await openLanguageSheet();
  await act(async () => showSuccess('Saved'));
  expect(within(sheet).getByText('Saved')).toBeOnTheScreen();
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a toast outlives the sheet that showed it', async () => {
  await openLanguageSheet();
  await act(async () => showSuccess('Saved'));
  await pressButton('Close');
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', () => {
  showSuccess('Saved');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved');
});
