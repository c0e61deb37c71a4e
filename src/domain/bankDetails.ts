export const BIK_PATTERN = /^\d{9}$/;
export const ACCOUNT_PATTERN = /^\d{20}$/;
export const KPP_PATTERN = /^\d{4}[\dA-Z]{2}\d{3}$/;

const CONTROL_KEY_WEIGHTS = '713';
const TREASURY_ACCOUNT_PREFIX = '03';
const CENTRAL_BANK_BIK = /00[012]$/;

export function isValidSettlementAccount(account: string, bik: string): boolean {
  if (!isWellFormed(account, bik)) return false;
  // A treasury account has no control key.
  if (account.startsWith(TREASURY_ACCOUNT_PREFIX)) return true;
  if (CENTRAL_BANK_BIK.test(bik)) return isValidCorrespondentAccount(account, bik);
  return hasValidControlKey(bik.slice(6) + account);
}

export function isValidCorrespondentAccount(account: string, bik: string): boolean {
  return isWellFormed(account, bik) && hasValidControlKey(`0${bik.slice(4, 6)}${account}`);
}

/** Groups the 20 digits as banks print them: "40702 810 3 5500 0007731". */
export function formatAccount(account: string): string {
  return account.replace(/^(\d{5})(\d{3})(\d)(\d{4})(\d{7})$/, '$1 $2 $3 $4 $5');
}

function isWellFormed(account: string, bik: string): boolean {
  return ACCOUNT_PATTERN.test(account) && BIK_PATTERN.test(bik);
}

function hasValidControlKey(digits: string): boolean {
  const products = [...digits].map(
    (digit, index) => Number(digit) * Number(CONTROL_KEY_WEIGHTS[index % CONTROL_KEY_WEIGHTS.length]),
  );
  return products.reduce((sum, product) => sum + product) % 10 === 0;
}
