from importlib import import_module
from pathlib import Path
from types import ModuleType


def import_modules(package_name: str, file_pattern: str) -> list[ModuleType]:
    """Import, in path order, each module below a package whose file name matches a glob such as `*routes.py`."""
    package_directory = Path(import_module(package_name).__path__[0])
    relative_paths = sorted(path.relative_to(package_directory) for path in package_directory.rglob(file_pattern))
    return [
        import_module(".".join([package_name, *path.with_suffix("").parts]))
        for path in relative_paths
        if path.name != "__init__.py"
    ]
