from typing import Annotated

from fastapi import APIRouter, Query

from ajour.api.dependencies import ConfidentialAccess, CurrentStaff, CurrentTime, DatabaseSession, MemberAccess
from ajour.core import agenda
from ajour.core.tax_calendar import deadlines, staff_deadlines
from ajour.schemas.agenda import AgendaResponse
from ajour.schemas.base import Page
from ajour.schemas.tax_calendar import DeadlineListQuery, DeadlineResponse, TaxCalendarResponse

router = APIRouter(tags=["agenda"])


@router.get("/companies/{company_id}/agenda")
async def get_agenda(access: MemberAccess, session: DatabaseSession, now: CurrentTime) -> AgendaResponse:
    return await agenda.build_agenda(session, access, now=now)


@router.get("/companies/{company_id}/tax-calendar")
async def get_tax_calendar(
    access: ConfidentialAccess, session: DatabaseSession, now: CurrentTime
) -> TaxCalendarResponse:
    entries = await deadlines.list_calendar_entries(session, [access.company], now=now)
    return TaxCalendarResponse(deadlines=await deadlines.build_deadline_responses(session, entries))


@router.get("/deadlines")
async def list_staff_deadlines(
    query: Annotated[DeadlineListQuery, Query()], user: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> Page[DeadlineResponse]:
    return await staff_deadlines.list_staff_deadlines(session, user, query, now=now)
