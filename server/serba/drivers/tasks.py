from datetime import timedelta
from itertools import batched
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from serba.drivers.models import DriverLastPosition, DriverProfile
from serba.drivers.positions import Position, get_positions, list_tracked_drivers, remove_positions
from serba.infrastructure.periodic import PeriodicTask, Queue
from serba.infrastructure.resources import Resources

POSITION_BATCH_SIZE = 1000
POSITION_RETENTION = timedelta(minutes=10)


async def save_position_batch(resources: Resources, positions: dict[UUID, Position]) -> None:
    statement = insert(DriverLastPosition)
    upsert = statement.on_conflict_do_update(
        index_elements=[DriverLastPosition.driver_id],
        set_={name: statement.excluded[name] for name in ("last_lat", "last_lng", "last_seen_at")},
        where=statement.excluded.last_seen_at > DriverLastPosition.last_seen_at,
    )
    online_drivers = select(DriverProfile.user_id).where(DriverProfile.user_id.in_(positions), DriverProfile.online)
    async with resources.create_session.begin() as session:
        # Write in user_id order to prevent deadlocks between overlapping runs.
        rows = [
            {
                "driver_id": driver_id,
                "last_lat": positions[driver_id].lat,
                "last_lng": positions[driver_id].lng,
                "last_seen_at": positions[driver_id].received_at,
            }
            for driver_id in sorted(await session.scalars(online_drivers))
        ]
        if rows:
            await session.execute(upsert, rows)


async def save_driver_positions(resources: Resources) -> None:
    """Copy the positions to PostgreSQL, and drop drivers who stopped reporting from the index."""
    for driver_ids in batched(await list_tracked_drivers(resources), POSITION_BATCH_SIZE):
        positions = await get_positions(resources, driver_ids)
        cutoff = resources.clock.now() - POSITION_RETENTION
        if expired_ids := [driver_id for driver_id, position in positions.items() if position.received_at < cutoff]:
            await remove_positions(resources, expired_ids)
        await save_position_batch(resources, positions)


# A batch takes long enough to delay an offer, so it stays off the deadlines queue.
PERIODIC_TASKS = [PeriodicTask(save_driver_positions, interval_seconds=30, queue=Queue.PROVIDERS)]
