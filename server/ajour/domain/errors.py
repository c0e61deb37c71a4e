"""Errors that reach the caller. The app localizes each from `code` and `values`; `message` is for developers."""

import math
from datetime import timedelta
from typing import ClassVar

ErrorValues = dict[str, str | int]


class AppError(Exception):
    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, values: ErrorValues | None = None) -> None:
        # Passing every argument to Exception keeps the error picklable, so a worker process can raise it.
        super().__init__(code, message, values)
        self.code = code
        self.message = message
        self.values = values or {}

    def __str__(self) -> str:
        return f"{self.code}: {self.message}"


class UnauthorizedError(AppError):
    status_code = 401


class ForbiddenError(AppError):
    status_code = 403


class NotFoundError(AppError):
    status_code = 404


class ConflictError(AppError):
    status_code = 409


class TooLargeError(AppError):
    status_code = 413


class InvalidInputError(AppError):
    status_code = 422


class RateLimitError(AppError):
    """`values["retryAfterSeconds"]` becomes the Retry-After header."""

    status_code = 429


class UnavailableError(AppError):
    status_code = 503


def build_rate_limit_error(code: str, wait_time: timedelta) -> RateLimitError:
    seconds = max(1, math.ceil(wait_time.total_seconds()))
    return RateLimitError(code, f"rate limit reached, retry in {seconds} s", {"retryAfterSeconds": seconds})
