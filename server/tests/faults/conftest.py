import os
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest

from dev.logins import ensure_user
from serba.auth.sessions import create_session_token
from serba.infrastructure.unit_of_work import open_unit_of_work
from tests.faults.cluster import Cluster
from tests.faults.vendor import UnreliableVendor
from tests.fixtures.users import SignedInUser

phone_suffixes = count(1)


@pytest.fixture(scope="session")
def seed():
    return int(os.environ.get("FAULT_TEST_SEED", "1"))


@pytest.fixture(scope="session")
def vendor(seed):
    with UnreliableVendor(seed).serve_in_thread() as vendor:
        yield vendor


@pytest.fixture(scope="module")
async def cluster(settings, grid_map, vendor, tmp_path_factory):
    # PostgreSQL can run as another user, who cannot enter pytest's own temporary directory.
    with TemporaryDirectory(prefix="serba-faults-") as directory:
        vendor_url = f"http://127.0.0.1:{vendor.server_port}"
        cluster = Cluster(Path(directory), tmp_path_factory.mktemp("logs"), settings.map_directory, vendor_url)
        try:
            await cluster.start()
            yield cluster
        finally:
            await cluster.stop()


@pytest.fixture(scope="module")
async def create_cluster_user(cluster):
    """The user's own requests go to api_1."""
    async with httpx.AsyncClient(base_url=cluster.api_urls["api_1"], timeout=60) as client:

        async def create_cluster_user(*, balance=0, pin=None):
            phone = f"+628135550{next(phone_suffixes):04}"
            async with open_unit_of_work(cluster.resources) as uow:
                user = await ensure_user(uow, phone=phone, name="Siti Rahayu", balance=balance, pin=pin)
                return SignedInUser(client, user.id, phone, create_session_token(uow, user.id))

        yield create_cluster_user
