import { screen, userEvent } from '@testing-library/react-native';

import { buildUser, COMPANY_PATH } from '@tests/builders/accounts';
import { buildMessage } from '@tests/builders/messages';
import { buildErrorBody, buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption } from '@tests/renderApp';

describe('tasks', () => {
  const task = {
    ...buildMessage(1, 'owner', {
      body: 'Calculate the bonus',
      isTask: true,
      taskState: 'open',
      assigneeRole: 'payroll',
    }),
    companyName: 'Zerno Coffee',
    companyTimeZone: 'Europe/Moscow',
  };
  const taskPath = `/tasks/${task.id}`;

  async function renderTasks(overrides = {}) {
    httpMock.onGet(matchPath('/tasks')).reply(200, buildPage([{ ...task, ...overrides }]));
    httpMock.onPatch(taskPath).reply(200, task);
    await renderApp('/staff/tasks', { role: 'payroll' });
  }

  test('lists a task past its due date under Overdue', async () => {
    await renderTasks({ taskDue: '2020-01-01' });
    expect(await screen.findByRole('heading', { name: 'Overdue' })).toBeOnTheScreen();
  });

  test('names who closed a task', async () => {
    await renderTasks({ taskState: 'done', taskClosedBy: buildUser('tax') });
    expect(await screen.findByText('Closed by Igor Sokolov')).toBeOnTheScreen();
  });

  test('closes a task', async () => {
    await renderTasks();
    await pressButton(/Calculate the bonus/);
    await pressButton('Close task');
    await screen.findByText('Task closed');
    expect(listRequestBodies('patch', taskPath)).toEqual([{ state: 'done' }]);
  });

  test('reassigns a task', async () => {
    await renderTasks();
    await pressButton(/Calculate the bonus/);
    await selectOption('Tax');
    await screen.findByText('Task reassigned');
    expect(listRequestBodies('patch', taskPath)).toEqual([{ assigneeRole: 'tax' }]);
  });

  test('tells a client without tasks how to set one', async () => {
    httpMock.onGet(matchPath('/tasks')).reply(200, buildPage([]));
    await renderApp(`${COMPANY_PATH}/tasks`);
    expect(await screen.findByText(/Turn on Task in the chat/)).toBeOnTheScreen();
  });
});

describe('team notes', () => {
  const notesPath = `${COMPANY_PATH}/team-notes`;
  const fieldLabel = 'What should a substitute know?';

  async function typeNewNote() {
    httpMock.onGet(notesPath).reply(200, buildPage([]));
    await renderApp(`${COMPANY_PATH}/notes`, { role: 'primary' });
    await screen.findByText('No notes yet');
    await userEvent.press(screen.getByText('Add a note'));
    await fillField(fieldLabel, 'Call after noon');
  }

  test('saves a note and returns to the list', async () => {
    httpMock.onPost(notesPath).reply(201);
    await typeNewNote();
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Team notes' })).toBeOnTheScreen();
    expect(listRequestBodies('post', notesPath)).toEqual([{ body: 'Call after noon' }]);
  });

  test('keeps the text after a failed save', async () => {
    httpMock.onPost(notesPath).networkError();
    await typeNewNote();
    await pressButton('Save');
    expect(await screen.findByText('No connection. Check the internet and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText(fieldLabel)).toHaveDisplayValue('Call after noon');
  });

  test('repeats a failed save with the same idempotency key', async () => {
    httpMock.onPost(notesPath).networkError();
    await typeNewNote();
    await pressButton('Save');
    await pressButton('Save');
    const keys = httpMock.history.post.map(({ headers }) => headers?.['Idempotency-Key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  test('asks before discarding typed text', async () => {
    await typeNewNote();
    await pressButton('Back');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('denies the owner access', async () => {
    httpMock.onGet(notesPath).reply(403, buildErrorBody('team_required'));
    await renderApp(`${COMPANY_PATH}/notes`);
    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

test('the "+" button leads through the client choice to a form that names the client', async () => {
  await renderApp('/staff/clients', { role: 'tax' });
  await pressButton('Create');
  await pressButton(/Regulator demand/);
  await pressButton(/INN 7801234564/);
  expect(await screen.findByText('Zerno Coffee')).toBeOnTheScreen();
  expect(screen.queryByText('Choose a client')).not.toBeOnTheScreen();
});
