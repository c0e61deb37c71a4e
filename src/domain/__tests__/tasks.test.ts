import { buildMessage } from '@tests/builders/messages';

import { getTaskUrgency } from '../tasks';

test.each([
  ['Europe/Moscow', 'today'],
  ['Asia/Vladivostok', 'overdue'],
])('takes the urgency of a task from the date in %s', (companyTimeZone, expected) => {
  const task = {
    ...buildMessage(1, 'owner', { taskState: 'open', taskDue: '2027-02-28' }),
    companyName: 'Zerno Coffee',
    companyTimeZone,
  };
  expect(getTaskUrgency(task, new Date('2027-02-28T14:30:00Z'))).toBe(expected);
});
