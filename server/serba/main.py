"""The production API: `uvicorn serba.main:app`."""

from serba.api import create_app
from serba.infrastructure.logs import configure_logging
from serba.production import create_production_resources

resources = create_production_resources()
configure_logging(resources.settings.log_level)
app = create_app(resources)
