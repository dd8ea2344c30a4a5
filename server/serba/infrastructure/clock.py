from datetime import UTC, date, datetime, time
from math import ceil
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def now(self) -> datetime: ...


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_day_start(day: date, timezone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, timezone)


def get_remaining_seconds(deadline: datetime, now: datetime) -> int:
    return max(0, ceil((deadline - now).total_seconds()))
