"""Starts and kills the test's own processes."""

import asyncio
import os
import shutil
import socket
import subprocess
from contextlib import suppress
from pathlib import Path

import psutil

WAIT_TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.2
# PostgreSQL refuses to run as root.
POSTGRES_USER = "nobody" if os.geteuid() == 0 else None


async def wait_until(is_satisfied):
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not await is_satisfied():  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


def iterate_free_ports(first_port):
    """Use ports below the ephemeral range, so that no outgoing connection takes one while its server is down."""
    for port in range(first_port, first_port + 100):
        try:
            socket.create_server(("127.0.0.1", port)).close()
        except OSError:
            continue
        yield port


def find_program(name):
    """Debian keeps PostgreSQL's server programs off PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"), key=lambda path: float(path.parts[-3]))
    path = debian_paths[-1] if debian_paths else shutil.which(name)
    assert path, f"The fault tests need program={name} on PATH"
    return str(path)


class ManagedProcess:
    def __init__(self, command, log_path, **options):
        self.command = command
        self.log_path = log_path
        self.options = options
        self.process = None

    @property
    def is_running(self):
        return self.process is not None and self.process.poll() is None

    def start(self):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(self.command, stdout=log_file, stderr=log_file, **self.options)

    def kill(self):
        """SIGKILL the process and its descendants, as a power failure of their host would."""
        if not self.is_running:
            return
        parent = psutil.Process(self.process.pid)
        # A stopped parent forks no child that the list would miss.
        parent.suspend()
        for process in [*parent.children(recursive=True), parent]:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()

    async def wait_for_exit(self):
        return await asyncio.to_thread(self.process.wait, WAIT_TIMEOUT_SECONDS)
