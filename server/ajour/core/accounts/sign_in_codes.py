"""One-time codes that prove ownership of a normalized identifier."""

import hmac
from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.delivery import deliver_text
from ajour.core.locks import lock_key
from ajour.core.services import Services
from ajour.db.users import SignInCode
from ajour.domain import sign_in
from ajour.domain.errors import AppError, UnauthorizedError, build_rate_limit_error
from ajour.domain.language import Language

logger = structlog.get_logger()


async def send_code(
    session: AsyncSession, services: Services, identifier: str, *, language: Language, client_address: str
) -> None:
    """Commits before it calls the gateway, so that a slow gateway holds no lock and no connection."""
    now = services.get_time()
    await lock_key(session, f"client_address:{client_address}")
    await lock_key(session, f"identifier:{identifier}")
    await enforce_rate_limits(session, identifier, client_address, now)
    code = services.generate_code()
    code_hash = hash_code(services.secret_key, identifier, code)
    stored_code = SignInCode(identifier=identifier, client_address=client_address, code_hash=code_hash, created_at=now)
    session.add(stored_code)
    await session.commit()
    try:
        text = sign_in.CODE_TEXTS[language].format(code=code)
        await deliver_text(services, identifier, subject=sign_in.CODE_SUBJECTS[language], text=text)
    except AppError as error:
        logger.warning("code_delivery_failed", cause=error.message)
        # An undelivered code does not count toward the limits, unless it has a failed attempt.
        await session.execute(delete(SignInCode).where(SignInCode.id == stored_code.id, SignInCode.attempt_count == 0))
        await session.commit()
        raise


async def consume_code(session: AsyncSession, services: Services, identifier: str, code: str) -> None:
    """Mark the latest code of `identifier` as used. A wrong `code` commits the failed attempt and raises."""
    now = services.get_time()
    await lock_key(session, f"identifier:{identifier}")
    stored_code = await session.scalar(
        select(SignInCode).where(SignInCode.identifier == identifier).order_by(SignInCode.created_at.desc()).limit(1)
    )
    if stored_code is None or stored_code.is_used or now >= stored_code.created_at + sign_in.CODE_LIFETIME:
        raise UnauthorizedError("code_expired", "identifier has no valid code")
    if stored_code.attempt_count >= sign_in.MAX_ATTEMPT_COUNT:
        raise build_rate_limit_error("too_many_attempts", stored_code.created_at + sign_in.RESEND_INTERVAL - now)
    if not hmac.compare_digest(stored_code.code_hash, hash_code(services.secret_key, identifier, code)):
        stored_code.attempt_count += 1
        await session.commit()
        raise UnauthorizedError("code_wrong", "code does not match")
    stored_code.is_used = True


async def delete_old_codes(session: AsyncSession, now: datetime) -> None:
    await session.execute(delete(SignInCode).where(SignInCode.created_at < now - sign_in.RATE_LIMIT_WINDOW))


async def enforce_rate_limits(session: AsyncSession, identifier: str, client_address: str, now: datetime) -> None:
    limits: list[tuple[ColumnElement[bool], int, timedelta]] = [
        (SignInCode.client_address == client_address, sign_in.MAX_CODES_PER_ADDRESS, sign_in.RATE_LIMIT_WINDOW),
        (SignInCode.identifier == identifier, sign_in.MAX_CODES_PER_IDENTIFIER, sign_in.RATE_LIMIT_WINDOW),
        (SignInCode.identifier == identifier, 1, sign_in.RESEND_INTERVAL),
    ]
    for condition, max_count, window in limits:
        oldest_counted_at = await session.scalar(
            select(SignInCode.created_at)
            .where(condition, SignInCode.created_at > now - window)
            .order_by(SignInCode.created_at.desc())
            .offset(max_count - 1)
            .limit(1)
        )
        if oldest_counted_at is not None:
            raise build_rate_limit_error("too_many_codes", oldest_counted_at + window - now)


def hash_code(secret_key: str, identifier: str, code: str) -> str:
    return hmac.digest(secret_key.encode(), f"{identifier}:{code}".encode(), "sha256").hex()
