from pathlib import Path
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
ENV_FILE = SERVER_DIRECTORY.parent / ".env"
DEVELOPMENT_SECRET_PREFIX = "development-only"


def reject_development_secret(secret: SecretStr) -> SecretStr:
    if secret.get_secret_value().startswith(DEVELOPMENT_SECRET_PREFIX):
        raise ValueError("The value is a published development secret")
    return secret


Secret = Annotated[SecretStr, Field(min_length=32), AfterValidator(reject_development_secret)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=ENV_FILE, extra="ignore", env_ignore_empty=True, hide_input_in_errors=True
    )


class MapSettings(EnvironmentSettings):
    """All that the map importer needs, so that it runs without a database or secrets."""

    map_directory: Path = SERVER_DIRECTORY / "data" / "map"
    map_assets_directory: Path = SERVER_DIRECTORY.parent / "assets" / "map"


class Settings(MapSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    database_url: str
    database_pool_size: int = 10
    database_pool_timeout_seconds: float = 8
    redis_url: str
    redis_prefix: str = "serba"
    secret_key: Secret
    public_url: str
    timezone: ZoneInfo = ZoneInfo("Asia/Jakarta")
    upload_directory: Path = SERVER_DIRECTORY / "data" / "uploads"
    traffic_duration_factor: float = 2.3
    commission_pct: int = Field(default=20, ge=0, le=100)
    # Mobile operators put many subscribers behind one address.
    codes_per_address_per_hour: int = Field(default=100, ge=1)
    codes_per_hour: int = Field(default=10_000, ge=1)
    metrics_token: Secret | None = None
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
