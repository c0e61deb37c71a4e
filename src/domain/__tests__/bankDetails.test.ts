import { isValidCorrespondentAccount, isValidSettlementAccount } from '../bankDetails';

// The vectors are from the test suites of Kholenkov/js-data-validation and andrunio/rufaker.
test.each([
  ['40702810900000002851', '044030827', true],
  ['40702810101300049173', '044525593', true],
  ['40703810438040104602', '044525225', true],
  ['03100643000000018500', '017003983', true],
  ['50702810900000002851', '044030827', false],
  ['40702810900000002861', '044030827', false],
  ['40702810900000002851', '04452590', false],
])('settlement account %s with BIK %s is valid: %s', (account, bik, expected) => {
  expect(isValidSettlementAccount(account, bik)).toBe(expected);
});

test.each([
  ['30101810200000000827', '044030827', true],
  ['30101810500000000653', '044030653', true],
  ['30101810200000000837', '044030827', false],
  ['30101810400000000225', '044030653', false],
])('correspondent account %s with BIK %s is valid: %s', (account, bik, expected) => {
  expect(isValidCorrespondentAccount(account, bik)).toBe(expected);
});
