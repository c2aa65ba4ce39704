import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from fastapi.testclient import TestClient

from dev.entry import create_dev_app


def get_error(response):
    return response.status_code, response.json()["code"]


def send_concurrently(send_request, request_count):
    """Return the sorted status codes of `request_count` concurrent calls of `send_request`."""
    with ThreadPoolExecutor(request_count) as executor:
        futures = [executor.submit(send_request) for _ in range(request_count)]
    return sorted(future.result().status_code for future in futures)


def create_client_at(app, address):
    """Return an in-process client whose requests carry `address` as their peer."""
    return TestClient(app, client=(address, 50000))


def create_client_with(settings, **overrides):
    return TestClient(create_dev_app(settings.model_copy(update=overrides)))


@contextmanager
def reserve_port():
    """Yield a loopback port that refuses connections until the block ends, and is free after it."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]
