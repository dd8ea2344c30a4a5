"""The production API: `uvicorn serba.main:app`."""

from serba.api import create_app
from serba.production import create_production_resources
from serba.startup import prepare_api_process

resources = create_production_resources()
app = create_app(resources)
prepare_api_process(resources.settings)
