from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from serba.infrastructure.settings import DEVELOPMENT_SECRET_PREFIX, SERVER_DIRECTORY, Settings

DATA_DIRECTORY = SERVER_DIRECTORY / "dev" / "data"


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/serba"
    database_pool_size: int = 5
    database_pool_timeout_seconds: float = 30
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr(f"{DEVELOPMENT_SECRET_PREFIX}-secret-key-of-serba")
    public_url: str = ""
    codes_per_address_per_hour: int = 1_000_000
    codes_per_hour: int = 1_000_000
    api_port: int = 8000
    map_extract: Path | None = None
    is_simulation_enabled: bool = True

    @property
    def state_directory(self) -> Path:
        """Files that belong to this database: uploads, the clock offset and the fake providers' logs."""
        return DATA_DIRECTORY / str(make_url(self.database_url).database)

    @property
    def local_url(self) -> str:
        return f"http://127.0.0.1:{self.api_port}"


def load_dev_settings() -> DevSettings:
    settings = DevSettings()
    settings.upload_directory = settings.state_directory / "uploads"
    settings.public_url = settings.public_url or settings.local_url
    return settings
