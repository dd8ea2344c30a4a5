from functools import cached_property
from typing import Annotated

import httpx
from fastapi import Depends

from dev.clock import OffsetClock
from dev.providers.bundle import FakeProviders, create_fake_providers
from dev.settings import DevSettings, load_dev_settings
from serba.infrastructure.dependencies import get_resources
from serba.infrastructure.resources import Resources


class DevResources(Resources):
    settings: DevSettings
    providers: FakeProviders
    clock: OffsetClock

    @cached_property
    def api_client(self) -> httpx.AsyncClient:
        """The client through which fakes and simulators call this server's public API."""
        return httpx.AsyncClient(base_url=self.settings.local_url, timeout=30)


def create_dev_resources() -> DevResources:
    settings = load_dev_settings()
    return DevResources(
        settings, create_fake_providers(settings.state_directory), OffsetClock(settings.state_directory)
    )


DevResourcesDep = Annotated[DevResources, Depends(get_resources)]
