"""The drivers' latest positions and the geospatial index, in Redis. The next reports rebuild both after a flush."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from serba.drivers.models import DriverLastPosition
from serba.geo.schemas import Coordinates, Vehicle
from serba.infrastructure.resources import Resources
from serba.infrastructure.unit_of_work import UnitOfWork

MAX_POSITION_AGE = timedelta(seconds=30)
POSITIONS_KEY = "drivers:positions"
DEVICE_TIMES_KEY = "drivers:device_times"
RECEIPT_TIMES_KEY = "drivers:receipt_times"

# Ignores a report that is older than a fresh stored one. A stale one never wins, so a device clock
# that was corrected backwards blocks reports for at most MAX_POSITION_AGE.
STORE_SCRIPT = """
local positions, device_times, receipt_times, index = unpack(KEYS)
local driver_id, position, lng, lat, device_time, receipt_time, max_age = unpack(ARGV)
local stored_device_time = tonumber(redis.call('HGET', device_times, driver_id))
local stored_receipt_time = tonumber(redis.call('ZSCORE', receipt_times, driver_id))
if stored_device_time and stored_receipt_time and tonumber(device_time) < stored_device_time
    and receipt_time - stored_receipt_time <= tonumber(max_age) then
  return 0
end
redis.call('GEOADD', index, lng, lat, driver_id)
redis.call('HSET', positions, driver_id, position)
redis.call('HSET', device_times, driver_id, device_time)
redis.call('ZADD', receipt_times, receipt_time, driver_id)
return 1
"""


class Position(Coordinates):
    heading: float | None = None
    received_at: datetime

    def is_fresh(self, now: datetime) -> bool:
        return now - self.received_at <= MAX_POSITION_AGE


def get_index_key(resources: Resources, vehicle: Vehicle) -> str:
    return resources.get_redis_key(f"drivers:index:{vehicle}")


async def store_position(
    resources: Resources, driver_id: UUID, vehicle: Vehicle, position: Position, device_time: datetime | None = None
) -> bool:
    """Return False when a report with a later `device_time` is already stored."""
    keys = [resources.get_redis_key(name) for name in (POSITIONS_KEY, DEVICE_TIMES_KEY, RECEIPT_TIMES_KEY)]
    is_stored = await resources.redis.register_script(STORE_SCRIPT)(
        keys=[*keys, get_index_key(resources, vehicle)],
        args=[
            str(driver_id),
            position.model_dump_json(),
            position.lng,
            position.lat,
            device_time.timestamp() if device_time else 0,
            position.received_at.timestamp(),
            MAX_POSITION_AGE.total_seconds(),
        ],
    )
    return bool(is_stored)


async def remove_positions(resources: Resources, driver_ids: Sequence[UUID]) -> None:
    members = [str(driver_id) for driver_id in driver_ids]
    async with resources.redis.pipeline() as pipeline:
        pipeline.hdel(resources.get_redis_key(POSITIONS_KEY), *members)
        pipeline.hdel(resources.get_redis_key(DEVICE_TIMES_KEY), *members)
        pipeline.zrem(resources.get_redis_key(RECEIPT_TIMES_KEY), *members)
        for vehicle in Vehicle:
            pipeline.zrem(get_index_key(resources, vehicle), *members)
        await pipeline.execute()


async def get_positions(resources: Resources, driver_ids: Sequence[UUID]) -> dict[UUID, Position]:
    """Return the stored positions in the order of `driver_ids`."""
    if not driver_ids:
        return {}
    values = await resources.redis.hmget(resources.get_redis_key(POSITIONS_KEY), [str(key) for key in driver_ids])
    return {key: Position.model_validate_json(value) for key, value in zip(driver_ids, values, strict=True) if value}


async def find_last_position(uow: UnitOfWork, driver_id: UUID) -> Position | None:
    """Return the latest position of any age, from PostgreSQL when Redis has none."""
    if position := (await get_positions(uow.resources, [driver_id])).get(driver_id):
        return position
    saved = await uow.session.get(DriverLastPosition, driver_id)
    return Position(lat=saved.last_lat, lng=saved.last_lng, received_at=saved.last_seen_at) if saved else None


async def search_nearby_drivers(
    resources: Resources, center: Coordinates, vehicle: Vehicle, *, radius_meters: int, limit: int
) -> list[UUID]:
    """Return candidates, nearest first by straight line. Some may be stale, busy or offline."""
    members = await resources.redis.geosearch(
        get_index_key(resources, vehicle),
        longitude=center.lng,
        latitude=center.lat,
        radius=radius_meters,
        unit="m",
        sort="ASC",
        count=limit,
    )
    return [UUID(str(member)) for member in members]


async def list_tracked_drivers(resources: Resources) -> list[UUID]:
    return [UUID(str(member)) for member in await resources.redis.hkeys(resources.get_redis_key(POSITIONS_KEY))]
