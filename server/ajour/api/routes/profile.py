from fastapi import APIRouter

from ajour.api.dependencies import CurrentUser
from ajour.schemas.users import UserResponse

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserResponse:
    return UserResponse.model_validate(user)
