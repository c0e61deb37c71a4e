import { getInitials } from '../names';

test.each([
  ['Павел Громов', 'ПГ'],
  ['ООО «Молочный двор»', 'МД'],
  ['ИП Лаврова Вера', 'ЛВ'],
  ['Ипполит', 'И'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
