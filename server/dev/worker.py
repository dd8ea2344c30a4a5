"""The development worker and beat, with fake providers."""

from dev.resources import create_dev_resources
from serba.scheduler import create_celery

app = create_celery(create_dev_resources)
