from typing import Annotated

from fastapi import APIRouter, Query

from ajour.api.dependencies import DatabaseSession, MemberAccess
from ajour.core.memberships import queries
from ajour.schemas.base import Page, PageQuery
from ajour.schemas.memberships import MembershipResponse

router = APIRouter(tags=["memberships"])


@router.get("/companies/{company_id}/memberships")
async def list_memberships(
    query: Annotated[PageQuery, Query()], access: MemberAccess, session: DatabaseSession
) -> Page[MembershipResponse]:
    return await queries.list_memberships(session, query, access)
