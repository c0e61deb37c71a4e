from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, value: str) -> str:
        if not value.startswith(("postgresql://", "postgres://")):
            raise ValueError("the address must start with postgresql://")
        return value


class Settings(DatabaseSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: SecretStr | None = None

    media_directory: Path = Path("var/media")
    media_s3_endpoint_url: HttpUrl | None = None
    media_s3_region: str = "us-east-1"
    media_s3_bucket: str = ""
    media_s3_access_key: str = ""
    media_s3_secret_key: SecretStr = SecretStr("")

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

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, value: SecretStr | None) -> SecretStr | None:
        if value and not value.get_secret_value().startswith(("redis://", "rediss://", "unix://")):
            raise ValueError("the scheme must be redis, rediss or unix")
        return value

    @model_validator(mode="after")
    def validate_media_s3(self) -> Self:
        """With a missing value, boto3 would use Amazon's endpoint or search the machine for credentials."""
        names = ["media_s3_endpoint_url", "media_s3_bucket", "media_s3_access_key", "media_s3_secret_key"]
        missing_names = [name.upper() for name in names if not getattr(self, name)]
        if 0 < len(missing_names) < len(names):
            raise ValueError(f"the S3 media store also needs {', '.join(missing_names)}")
        return self

    @model_validator(mode="after")
    def validate_smtp_sender(self) -> Self:
        if self.smtp_host and not self.smtp_sender:
            raise ValueError("SMTP_SENDER is required when SMTP_HOST is set")
        return self
