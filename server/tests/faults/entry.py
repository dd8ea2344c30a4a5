"""The production API and worker on a clock that the test can advance."""

import os
from pathlib import Path

from dev.clock import OffsetClock
from serba.api import create_app
from serba.infrastructure.logs import configure_logging
from serba.production import create_production_resources
from serba.scheduler import create_celery


def create_resources():
    resources = create_production_resources()
    resources.clock = OffsetClock(Path(os.environ["CLOCK_DIRECTORY"]))
    return resources


def create_api():
    configure_logging("WARNING")
    return create_app(create_resources())


celery = create_celery(create_resources)
