from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from ajour.schemas.base import ApiModel, LongText
from ajour.schemas.users import UserSummary


class TeamNoteCreate(ApiModel):
    body: LongText


class TeamNoteUpdate(TeamNoteCreate):
    updated_at: AwareDatetime = Field(description="The note's updatedAt when the edit began.")


class TeamNoteResponse(ApiModel):
    id: UUID
    body: str
    editor: UserSummary
    updated_at: datetime
