import os
import subprocess
import sys
from importlib.resources import files
from pathlib import Path

from serba.geo.builds import get_routing_prefix
from serba.geo.errors import MapImportError
from serba.geo.schemas import Vehicle

PROFILE_DIRECTORY = Path(__file__).parent / "profiles"
STOCK_PROFILE_DIRECTORY = files("osrm") / "share" / "profiles"
ERROR_OUTPUT_LENGTH = 2000


def build_routing_data(extract_path: Path, build_directory: Path, vehicle: Vehicle) -> None:
    prefix = get_routing_prefix(build_directory, vehicle)
    prefix.parent.mkdir(exist_ok=True)
    profile_path = PROFILE_DIRECTORY / f"serba_{vehicle.value}.lua"
    _run_osrm("extract", "--profile", str(profile_path), "--output", str(prefix), str(extract_path))
    _run_osrm("partition", str(prefix))
    _run_osrm("customize", str(prefix))


def _run_osrm(command: str, *arguments: str) -> None:
    result = subprocess.run(
        [sys.executable, "-m", "osrm", command, *arguments],
        env={**os.environ, "LUA_PATH": f"{PROFILE_DIRECTORY}/?.lua;{STOCK_PROFILE_DIRECTORY}/?.lua"},
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
        check=False,
    )
    if result.returncode != 0:
        raise MapImportError(
            f"osrm {command} exited with status {result.returncode}: {result.stdout[-ERROR_OUTPUT_LENGTH:]}"
        )
