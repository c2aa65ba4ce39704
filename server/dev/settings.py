from pathlib import Path
from typing import Self

from pydantic import SecretStr, model_validator

from portico.core.settings import Settings

DEMO_DIRECTORY = Path(__file__).parents[2] / "dev" / "demo"


class DevSettings(Settings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_base_url: str = ""
    preview_port: int = 8082
    demo_image_directory: Path = DEMO_DIRECTORY / "images"
    session_secret: SecretStr = SecretStr("development-" * 3)

    @model_validator(mode="after")
    def set_default_public_base_url(self) -> Self:
        if "public_base_url" not in self.model_fields_set:
            loopback_url = f"http://127.0.0.1:{self.api_port}"
            self.public_base_url = self.api_base_url.rstrip("/") or loopback_url
        return self
