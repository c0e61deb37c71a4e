from fastapi import APIRouter

from ajour.api.dependencies import MemberAccess
from ajour.core import companies
from ajour.schemas.companies import CompanyResponse

router = APIRouter(tags=["companies"])


@router.get("/companies/{company_id}")
async def get_company(access: MemberAccess) -> CompanyResponse:
    return companies.build_company_response(access)
