from pathlib import Path

from pydantic import AliasChoices, Field, SecretStr

from portico.core.settings import Settings

DEMO_DIRECTORY = Path(__file__).parents[2] / "dev" / "demo"


class DevSettings(Settings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    preview_port: int = 8082
    public_base_url: str = Field(
        default_factory=lambda fields: f"http://127.0.0.1:{fields['api_port']}",
        validation_alias=AliasChoices("public_base_url", "api_base_url"),
    )
    demo_image_directory: Path = DEMO_DIRECTORY / "images"
    session_secret: SecretStr = SecretStr("development-" * 3)
