import pytest
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from dev.entry import create_dev_app
from dev.settings import DevSettings
from portico.core.client_address import ClientAddress
from tests.support.clients import create_client_at


@pytest.mark.parametrize("has_uvicorn_default", [False, True])
@pytest.mark.parametrize(
    ("trusted_proxies", "peer", "forwarded_for", "expected"),
    [
        ("", "192.0.2.1", "198.51.100.1", "192.0.2.1"),
        ("", "127.0.0.1", "198.51.100.1", "127.0.0.1"),
        ("", "127.0.0.1", "198.51.100.1:80, 127.0.0.1", "127.0.0.1"),
        ("", "127.0.0.1", "malformed", "127.0.0.1"),
        ("", "::ffff:192.0.2.1", "", "192.0.2.1"),
        ("127.0.0.1", "127.0.0.1", "198.51.100.1, 192.0.2.1", "192.0.2.1"),
        ("127.0.0.1", "192.0.2.1", "192.0.2.1, 198.51.100.1", "192.0.2.1"),
        ("127.0.0.1, 10.0.0.0/8", "127.0.0.1", "198.51.100.1, 192.0.2.1, 10.0.0.2", "192.0.2.1"),
        ("10.0.0.0/8", "10.0.0.2", "[2001:db8::1]:443", "2001:db8::/64"),
        ("10.0.0.0/8", "127.0.0.1", "198.51.100.1, 10.0.0.2", "127.0.0.1"),
    ],
)
def test_forwarded_address_counts_only_from_trusted_proxies(
    has_uvicorn_default, trusted_proxies, peer, forwarded_for, expected
):
    app = create_dev_app(DevSettings(trusted_proxies=trusted_proxies))

    @app.get("/address")
    def get_address(address: ClientAddress):
        return address

    client = create_client_at(ProxyHeadersMiddleware(app) if has_uvicorn_default else app, peer)

    assert client.get("/address", headers={"X-Forwarded-For": forwarded_for}).json() == expected
