"""Configures Hypothesis, and loads every module of tests/fixtures as a pytest plugin."""

from pathlib import Path

import pytest
from hypothesis import HealthCheck, settings

# Every run generates the same examples, and none fails because the machine is slow.
settings.register_profile("serba", derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
settings.load_profile("serba")

# A fixture module may import another before pytest loads it.
pytest.register_assert_rewrite("tests.fixtures")

pytest_plugins = [
    f"tests.fixtures.{path.stem}" for path in sorted((Path(__file__).parent / "fixtures").glob("[a-z]*.py"))
]
