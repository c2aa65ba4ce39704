from pathlib import Path
from typing import Annotated, Literal

from pydantic import (
    Field,
    IPvAnyNetwork,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
    ValidationInfo,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from redis.connection import parse_url
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

from portico.core.errors import ConfigurationError


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(default="postgresql:///portico", pattern=r"^postgres[\w+]*://")
    database_pool_size: PositiveInt = 10
    redis_url: str = Field(default="redis://127.0.0.1:6379", pattern=r"^(rediss?|unix)://")
    public_base_url: str = "http://127.0.0.1:8000"
    media_directory: Path = Path("var/media")
    dataset_directory: Path | None = None
    session_secret: SecretStr = SecretStr("")
    trusted_proxies: Annotated[list[IPvAnyNetwork], NoDecode] = []

    outbox_sweep_interval_seconds: PositiveFloat = 10
    live_heartbeat_interval_seconds: PositiveFloat = 25
    live_authentication_timeout_seconds: PositiveFloat = 10

    smtp_host: str = "localhost"
    smtp_port: int | None = None
    """Defaults to the standard port of `smtp_security`: 587, 465 or 25."""
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str | None = None
    """Defaults to no-reply at the host of `public_base_url`."""
    contact_email: str | None = None
    """Shown in the privacy policy. Defaults to privacy at the host of `public_base_url`."""

    ios_app_id: str | None = None
    """The team id and the bundle id, joined by a dot."""
    android_package_name: str | None = None
    android_certificate_fingerprints: Annotated[list[str], NoDecode] = []

    @field_validator("trusted_proxies", "android_certificate_fingerprints", mode="before")
    @classmethod
    def split_at_commas(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("database_url", "redis_url")
    @classmethod
    def validate_url_syntax(cls, url: str, info: ValidationInfo) -> str:
        parse = make_url if info.field_name == "database_url" else parse_url
        try:
            parse(url)
        except (ArgumentError, ValueError):
            # The parser's message can quote a part of the password.
            raise ValueError("malformed URL; percent-encode any symbol in its password") from None
        return url

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @property
    def redis_namespace(self) -> str:
        """Prefix of every key and channel, so that several databases can share one Redis."""
        return f"portico:{make_url(self.database_url).database}"


def read_settings() -> Settings:
    """Report an invalid variable in one line, without its value, which can hold a password."""
    try:
        return Settings()
    except ValidationError as error:
        details = error.errors()[0]
        variable_name = str(details["loc"][0]).upper()
        raise ConfigurationError(f"{variable_name} is invalid: {details['msg']}.") from error
