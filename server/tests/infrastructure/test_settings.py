import pytest
from pydantic import ValidationError

from dev.settings import DevSettings
from serba.infrastructure.settings import Settings

ADDRESSES = {
    "database_url": "postgresql://localhost/serba",
    "redis_url": "redis://localhost",
    "public_url": "https://serba.test",
}


@pytest.mark.parametrize("secret_key", [None, "short", DevSettings.model_fields["secret_key"].default])
def test_production_refuses_missing_short_or_development_secret(secret_key):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**ADDRESSES, secret_key=secret_key)
