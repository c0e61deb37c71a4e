import { AppError, getErrorCode } from '@/domain/errors';

import { translateCode } from '.';

export function getErrorText(error: unknown): string {
  return translateCode('errors', getErrorCode(error), error instanceof AppError ? error.values : null);
}
