"""The production API: `uvicorn serba.main:app`."""

from serba.api import create_app
from serba.production import create_production_resources

app = create_app(create_production_resources())
