from datetime import UTC, datetime, timedelta
from pathlib import Path


class OffsetClock:
    """The system time plus an offset in a file, which the API and the worker share."""

    def __init__(self, state_directory: Path) -> None:
        self.offset_path = state_directory / "clock_offset_seconds"

    def read_offset_seconds(self) -> float:
        return float(self.offset_path.read_text()) if self.offset_path.exists() else 0

    def now(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.read_offset_seconds())

    def advance(self, seconds: float) -> None:
        temporary_path = self.offset_path.with_suffix(".tmp")
        temporary_path.write_text(str(self.read_offset_seconds() + seconds))
        temporary_path.replace(self.offset_path)
