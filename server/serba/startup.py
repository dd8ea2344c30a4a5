"""What an API process does once, before it serves requests."""

import atexit
import gc
from contextlib import suppress

from serba.geo.errors import MapUnavailableError
from serba.geo.readiness import load_map
from serba.infrastructure.logs import configure_logging
from serba.infrastructure.settings import Settings


def prepare_api_process(settings: Settings) -> None:
    configure_logging(settings.log_level)
    # Without a map the API still starts, and /health reports it.
    with suppress(MapUnavailableError):
        load_map(settings)
    # Modules and the place index are about 350,000 objects. Scanning them would stall every socket for 200 ms
    # in each full garbage collection.
    gc.collect()
    gc.freeze()
    # The routing library reports objects that the final collection leaves as leaks.
    atexit.register(gc.unfreeze)
