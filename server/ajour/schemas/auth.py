from pydantic import Field

from ajour.domain.language import Language
from ajour.schemas.base import ApiModel, ShortText
from ajour.schemas.users import UserResponse


class CodeRequest(ApiModel):
    identifier: ShortText
    language: Language = Language.RUSSIAN


class CodeResponse(ApiModel):
    identifier: str
    resend_after_seconds: int


class VerifyRequest(CodeRequest):
    code: ShortText
    device_name: str = Field(default="", max_length=200)


class VerifyResponse(ApiModel):
    token: str
    user: UserResponse
