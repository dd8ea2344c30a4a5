"""Loads every module of tests/fixtures as a pytest plugin."""

from pathlib import Path

import pytest

# A fixture module may import another before pytest loads it.
pytest.register_assert_rewrite("tests.fixtures")

pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted((Path(__file__).parent / "fixtures").glob("[a-z]*.py"))
]
