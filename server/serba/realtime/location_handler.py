from datetime import datetime, timedelta
from uuid import UUID

from serba.drivers.schemas import LocationReport
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import open_unit_of_work
from serba.orders.tracking import OnlineDriver, load_online_driver, report_location

DRIVER_CHANGE_EVENT_TYPES = {"order:status", "order:unassigned", "driver:update"}
# Bounds how long a customer could still get positions if the event that ended the job was never published.
MAX_JOB_CACHE_AGE = timedelta(minutes=2)


class LocationHandler:
    """Handles one socket's locations without SQL. It reloads the driver only after an event has changed them."""

    def __init__(self, resources: Resources, user_id: UUID) -> None:
        self.resources = resources
        self.user_id = user_id
        self.driver: OnlineDriver | None = None
        # None marks `driver` as outdated.
        self.loaded_at: datetime | None = None

    def observe_event(self, event_type: str) -> None:
        if event_type in DRIVER_CHANGE_EVENT_TYPES:
            self.loaded_at = None

    def find_cached_driver(self) -> OnlineDriver | None:
        if self.driver is None or self.loaded_at is None:
            return None
        is_expired = self.driver.job is not None and self.resources.clock.now() - self.loaded_at > MAX_JOB_CACHE_AGE
        return None if is_expired else self.driver

    async def load_driver(self) -> OnlineDriver:
        # Set before the query, so that an event during the query still marks its result as outdated.
        self.driver, self.loaded_at = None, self.resources.clock.now()
        async with open_unit_of_work(self.resources, self.resources.create_read_session) as uow:
            self.driver = await load_online_driver(uow, self.user_id)
        return self.driver

    async def handle_report(self, report: LocationReport) -> None:
        await report_location(self.resources, self.find_cached_driver() or await self.load_driver(), report)
