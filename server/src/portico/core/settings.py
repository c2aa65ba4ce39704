from pathlib import Path

from pydantic import SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = "postgresql:///portico"
    database_pool_size: int = 10
    redis_url: str = "redis://127.0.0.1:6379"
    public_base_url: str = "http://127.0.0.1:8000"
    media_directory: Path = Path("var/media")
    dataset_directory: Path | None = None
    session_secret: SecretStr = SecretStr("")

    @field_validator("public_base_url")
    @classmethod
    def remove_trailing_slash(cls, url: str) -> str:
        return url.rstrip("/")

    @property
    def redis_namespace(self) -> str:
        """Prefix of every key and channel, so that several databases can share one Redis."""
        return f"portico:{make_url(self.database_url).database}"
