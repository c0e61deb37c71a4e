from sqlalchemy.ext.asyncio import AsyncSession

from ajour.core.access import CompanyAccess
from ajour.core.events import get_company_audience, queue_event
from ajour.schemas.chat import TypingEvent


def announce_typing(session: AsyncSession, access: CompanyAccess, *, is_confidential: bool) -> None:
    access.require_active_company()
    access.require_audience(is_confidential=is_confidential)
    event = TypingEvent(company_id=access.company.id, user=access.user)
    audience = get_company_audience(access.company.id, is_confidential=is_confidential)
    queue_event(session, "typing:update", event, audience=audience)
