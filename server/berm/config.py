"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, TypeVar

import limits
from pydantic import (
    AfterValidator,
    AnyUrl,
    EmailStr,
    Field,
    HttpUrl,
    PostgresDsn,
    RedisDsn,
    SecretStr,
    UrlConstraints,
    ValidationError,
)
from pydantic_settings import BaseSettings

# The upload routes set their own `max_body_size`.
MAX_BODY_BYTES = 64 * 1024


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]


class DatabaseSettings(BaseSettings):
    """The settings that migrations and the `berm` command need."""

    database_url: PostgresDsn
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    """The settings of the API and the worker."""

    redis_url: RedisDsn
    redis_key_prefix: str = "berm"
    smtp_url: SmtpUrl
    mail_from: str | None = None
    support_email: EmailStr | None = None
    public_url: HttpUrl
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: list[str] = []
    auth_rate_limit: RateLimit = "10/minute"
    new_track_rate_limit: RateLimit = "10/day"
    claim_rate_limit: RateLimit = "5/day"
    report_rate_limit: RateLimit = "20/day"
    notice_heartbeat_seconds: float = Field(default=25, gt=0)

    @property
    def queue_name(self) -> str:
        return f"{self.redis_key_prefix}:queue"

    @property
    def notice_channel(self) -> str:
        return f"{self.redis_key_prefix}:notices"

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Missing or invalid environment variables:", *lines])) from None
