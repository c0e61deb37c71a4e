from ajour.domain.roles import StaffRole
from ajour.schemas.base import ApiModel, PageQuery, SearchQuery, ShortText
from ajour.schemas.users import UserContact


class StaffQuery(PageQuery):
    query: SearchQuery = ""


class StaffCreate(ApiModel):
    identifier: ShortText
    display_name: ShortText
    staff_role: StaffRole


class StaffResponse(UserContact):
    staff_role: StaffRole
    company_count: int
