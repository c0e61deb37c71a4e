from typing import Annotated

from fastapi import APIRouter, Query

from ajour.api.dependencies import CurrentStaff, CurrentUser, DatabaseSession
from ajour.core.companies import summaries
from ajour.schemas.base import Page
from ajour.schemas.company_list import CompanyCounts, CompanyListItem, CompanyListQuery

router = APIRouter(tags=["companies"])


@router.get("/companies")
async def list_companies(
    query: Annotated[CompanyListQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[CompanyListItem]:
    return await summaries.list_companies(session, query, user)


@router.get("/company-counts")
async def count_companies(user: CurrentStaff, session: DatabaseSession) -> CompanyCounts:
    return await summaries.count_companies(session, user)
