"""Real Redis, API and worker processes on free loopback ports, for fault tests and benchmarks."""

import json
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path

import httpx
from websockets.sync.client import ClientConnection, connect

from portico.core.settings import Settings

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[1]
# It bounds only a failure, and allows for process start-up on a loaded machine.
TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02

Process = subprocess.Popen[bytes]


def wait_until(condition: Callable[[], object], timeout_seconds: float = TIMEOUT_SECONDS) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_for_frame(connection: ClientConnection, frame_type: str) -> dict[str, object]:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while True:
        frame: dict[str, object] = json.loads(connection.recv(deadline - time.monotonic()))
        if frame["type"] == frame_type:
            return frame


class Cluster:
    """Processes that share one database and a Redis server of their own."""

    def __init__(self, stack: ExitStack, settings: Settings) -> None:
        self._stack = stack
        self._redis_port = find_free_port()
        self.redis_url = f"redis://{HOST}:{self._redis_port}"
        self._environment = os.environ | {
            "DATABASE_URL": settings.database_url,
            "REDIS_URL": self.redis_url,
            "OUTBOX_SWEEP_INTERVAL_SECONDS": str(settings.outbox_sweep_interval_seconds),
        }

    def _start_process(self, *command: str) -> Process:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=self._environment,
            stdout=subprocess.DEVNULL,
            process_group=0,
        )
        self._stack.callback(kill_process, process)
        return process

    def start_redis(self) -> Process:
        port = self._redis_port
        process = self._start_process(
            "redis-server", "--bind", HOST, "--port", str(port), "--save", ""
        )
        wait_until(lambda: is_listening(port))
        return process

    def start_worker(self) -> Process:
        return self._start_process(sys.executable, "-m", "dev", "start-worker")

    def start_api(self) -> httpx.Client:
        port = find_free_port()
        self._start_process(
            *(sys.executable, "-m", "uvicorn", "dev.entry:create_dev_app", "--factory"),
            *("--host", HOST, "--port", str(port), "--log-level", "warning"),
        )
        wait_until(lambda: is_listening(port))
        return self._stack.enter_context(
            httpx.Client(base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False)
        )

    def connect_socket(self, api: httpx.Client, session_token: str) -> ClientConnection:
        url = f"ws://{HOST}:{api.base_url.port}/live"
        connection = self._stack.enter_context(
            connect(url, open_timeout=TIMEOUT_SECONDS, proxy=None, ping_interval=None)
        )
        connection.send(json.dumps({"token": session_token}))
        wait_for_frame(connection, "ready")
        return connection


def kill_process(process: Process) -> None:
    """Kill the process group, which includes a worker's scheduler process."""
    if process.returncode is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def create_cluster(settings: Settings) -> Iterator[Cluster]:
    """Yield an empty cluster, and kill its processes when the block ends."""
    with ExitStack() as stack:
        yield Cluster(stack, settings)
