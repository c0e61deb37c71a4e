from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path = Path("var/media")

    sms_gateway_url: str | None = None
    sms_gateway_token: SecretStr | None = None

    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str | None = None

    warehouse_a_url: HttpUrl | None = None
    erp_b_url_prefixes: Annotated[tuple[HttpUrl, ...], NoDecode] = ()

    @field_validator("erp_b_url_prefixes", mode="before")
    @classmethod
    def split_url_prefixes(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @model_validator(mode="after")
    def validate_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self
