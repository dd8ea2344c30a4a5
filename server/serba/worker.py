"""The production worker and beat: `celery --app serba.worker`."""

from serba.production import create_production_resources
from serba.scheduler import create_celery

app = create_celery(create_production_resources)
