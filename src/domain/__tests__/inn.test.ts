import { hasInnChecksumError } from '../inn';

test.each(['7707083893', '0207895252', '123456789047', '7707 083 893'])('accepts the checksum of INN %s', (inn) => {
  expect(hasInnChecksumError(inn)).toBe(false);
});

test.each(['1234567895', '123456789037', '0000000000'])('finds the checksum error in INN %s', (inn) => {
  expect(hasInnChecksumError(inn)).toBe(true);
});
