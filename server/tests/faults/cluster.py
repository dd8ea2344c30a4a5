"""Two API processes, two workers and beat, on a PostgreSQL and a Redis of their own."""

import os
import secrets
import shutil
import signal
import subprocess
import sys

import httpx
import psycopg
from redis.exceptions import RedisError

from dev.clock import OffsetClock
from serba.infrastructure.migrations import migrate_database
from serba.infrastructure.resources import Resources
from serba.infrastructure.settings import SERVER_DIRECTORY, Settings
from tests.faults.processes import POSTGRES_USER, ManagedProcess, find_program, iterate_free_ports, wait_until
from tests.fixtures.provider_server import PROVIDER_SECRET

FIRST_PORT = int(os.environ.get("FAULT_TEST_FIRST_PORT", "24000"))
API_NAMES = ("api_1", "api_2")
WORKER_NAMES = ("worker_1", "worker_2")
POSTGRES_OPTIONS = "-h 127.0.0.1 -c unix_socket_directories= -c fsync=on -c synchronous_commit=on"


def create_environment(directory, ports, map_directory, vendor_url):
    return {
        "DATABASE_URL": f"postgresql://serba@127.0.0.1:{ports['postgres']}/postgres",
        "REDIS_URL": f"redis://127.0.0.1:{ports['redis']}/0",
        "REDIS_PREFIX": "serba",
        "SECRET_KEY": secrets.token_hex(),
        "PUBLIC_URL": "https://serba.test",
        "MAP_DIRECTORY": str(map_directory),
        "UPLOAD_DIRECTORY": str(directory / "uploads"),
        "CLOCK_DIRECTORY": str(directory),
        "SMTP_URL": vendor_url.replace("http", "smtp"),
        "MAIL_SENDER": "serba@serba.test",
        **{f"{name}_URL": vendor_url for name in ("SMS", "PAYMENT_GATEWAY", "BILLER", "PUSH")},
        **{f"{name}_SECRET": PROVIDER_SECRET for name in ("SMS", "PAYMENT_GATEWAY", "BILLER", "PUSH")},
    }


def list_server_commands(ports):
    """The commands of docs/deployment.md, on the entry of this package."""
    uvicorn = "uvicorn --factory tests.faults.entry:create_api --timeout-graceful-shutdown 20"
    celery = "celery --quiet --app tests.faults.entry:celery"
    worker = f"{celery} worker --queues deadlines,providers --concurrency 2"
    return {
        **{name: f"{uvicorn} --host 127.0.0.1 --port {ports[name]}" for name in API_NAMES},
        **dict.fromkeys(WORKER_NAMES, worker),
        "beat": f"{celery} beat",
    }


class Cluster:
    def __init__(self, directory, log_directory, map_directory, vendor_url):
        self.directory = directory
        self.log_directory = log_directory
        self.ports = dict(zip(("postgres", "redis", *API_NAMES), iterate_free_ports(FIRST_PORT), strict=False))
        self.api_urls = {name: f"http://127.0.0.1:{self.ports[name]}" for name in API_NAMES}
        self.http_client = httpx.AsyncClient(timeout=30)
        self.processes = {}

        environment = create_environment(directory, self.ports, map_directory, vendor_url)
        settings = Settings(**{name.lower(): value for name, value in environment.items()})
        self.resources = Resources(settings, None, OffsetClock(directory))

        postgres_options = ["-D", directory / "postgres", "-p", str(self.ports["postgres"]), *POSTGRES_OPTIONS.split()]
        self.add_process("postgres", [find_program("postgres"), *postgres_options], user=POSTGRES_USER, cwd=directory)
        redis_options = ["--bind", "127.0.0.1", "--port", str(self.ports["redis"]), "--save", ""]
        self.add_process("redis", [find_program("redis-server"), *redis_options], cwd=directory)
        for name, command in list_server_commands(self.ports).items():
            arguments = [sys.executable, "-m", *command.split()]
            self.add_process(name, arguments, env=os.environ | environment, cwd=SERVER_DIRECTORY)

    def add_process(self, name, command, **options):
        self.processes[name] = ManagedProcess(command, self.log_directory / f"{name}.log", **options)

    async def is_ready(self, name):
        try:
            if name == "postgres":
                await (await psycopg.AsyncConnection.connect(self.resources.settings.database_url)).close()
            elif name == "redis":
                await self.resources.redis.ping()
            elif name in API_NAMES:
                (await self.http_client.get(f"{self.api_urls[name]}/health")).raise_for_status()
        except (psycopg.OperationalError, RedisError, httpx.HTTPError):
            return False
        return True

    async def start_processes(self, *names):
        """Also restart one that exits before it is ready, as a supervisor would."""

        async def are_all_ready():
            for name in names:
                if not self.processes[name].is_running:
                    self.processes[name].start()
            return all([await self.is_ready(name) for name in names])

        await wait_until(are_all_ready)
        await self.resources.engine.dispose()

    def initialize_postgres(self):
        if POSTGRES_USER:
            shutil.chown(self.directory, POSTGRES_USER)
        command = [find_program("initdb"), "-U", "serba", "-A", "trust", "-E", "UTF8", "--no-sync", "postgres"]
        subprocess.run(command, cwd=self.directory, user=POSTGRES_USER, check=True, capture_output=True)

    async def start(self):
        self.initialize_postgres()
        await self.start_processes("postgres", "redis")
        migrate_database(self.resources.settings.database_url)
        await self.start_processes(*self.processes)

    async def stop(self):
        await self.resources.close()
        await self.http_client.aclose()
        postgres = self.processes["postgres"]
        for process in self.processes.values():
            if process is not postgres:
                process.kill()
        if postgres.is_running:
            # A clean exit frees the shared memory.
            postgres.process.send_signal(signal.SIGINT)
            await postgres.wait_for_exit()
