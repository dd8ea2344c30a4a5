import json
from pathlib import Path
from typing import Any


class MessageLog:
    """A JSON Lines file, so that the API can read what a worker process wrote."""

    def __init__(self, path: Path) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
        self.path = path

    def append_message(self, message: dict[str, Any]) -> None:
        with self.path.open("a") as log_file:
            log_file.write(json.dumps(message) + "\n")

    def read_messages(self, **expected_fields: object) -> list[dict[str, Any]]:
        """Return the messages that have all `expected_fields`, oldest first."""
        messages = map(json.loads, self.path.read_text().splitlines())
        return [
            message
            for message in messages
            if all(message.get(name) == value for name, value in expected_fields.items())
        ]
