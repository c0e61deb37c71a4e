from typing import Annotated

from fastapi import APIRouter, Query

from ajour.api.dependencies import ConfidentialAccess, DatabaseSession
from ajour.core import activity
from ajour.schemas.activity import ActivityEntryResponse, ActivityListQuery
from ajour.schemas.base import Page

router = APIRouter(tags=["activity"])


@router.get("/companies/{company_id}/activity")
async def list_activity(
    query: Annotated[ActivityListQuery, Query()], access: ConfidentialAccess, session: DatabaseSession
) -> Page[ActivityEntryResponse]:
    return Page[ActivityEntryResponse].model_validate(await activity.list_activity(session, access.company, query))
