"""The production worker and beat: `celery --app serba.worker`."""

from celery.signals import setup_logging

from serba.infrastructure.logs import configure_logging
from serba.infrastructure.settings import Settings
from serba.production import create_production_resources
from serba.scheduler import create_celery

app = create_celery(create_production_resources)


@setup_logging.connect
def configure_worker_logging(**options: object) -> None:
    configure_logging(Settings().log_level)
