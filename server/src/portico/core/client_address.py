"""The caller's IP address, as the key of rate limits."""

import re
from collections.abc import Sequence
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network, ip_address
from typing import Annotated

from fastapi import Depends, Request

from portico.core.dependencies import AppContext

IpAddress = IPv4Address | IPv6Address

LOOPBACK_ADDRESSES = (ip_address("127.0.0.1"), ip_address("::1"))
UNKNOWN_ADDRESS = ip_address("0.0.0.0")
# One subscriber controls a whole IPv6 network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def parse_address(text: str) -> IpAddress:
    """Parse an address with an optional port, as in "192.0.2.1:80" or "[2001:db8::1]:80"."""
    host = re.sub(r"^\[(.*)\].*$|^([^:]*):[^:]*$", r"\1\2", text.strip())
    try:
        address = ip_address(host)
    except ValueError:
        return UNKNOWN_ADDRESS
    return (address.ipv4_mapped or address) if isinstance(address, IPv6Address) else address


def resolve_client_address(
    peer: IpAddress,
    forwarded: Sequence[IpAddress],
    trusted_proxies: Sequence[IPv4Network | IPv6Network],
) -> IpAddress:
    def is_trusted(address: IpAddress) -> bool:
        return any(address in network for network in trusted_proxies)

    # By default uvicorn replaces a loopback peer with an entry of X-Forwarded-For before the app
    # sees the request. That replacement counts only if TRUSTED_PROXIES includes loopback.
    if peer in forwarded and not any(map(is_trusted, LOOPBACK_ADDRESSES)):
        return LOOPBACK_ADDRESSES[0]
    # Each proxy appends its own peer, so entries before the last untrusted one can be forged.
    return next((hop for hop in (peer, *reversed(forwarded)) if not is_trusted(hop)), peer)


async def get_client_address(request: Request, context: AppContext) -> str:
    # A connection through a Unix socket has no peer address.
    peer = parse_address(request.client.host) if request.client else LOOPBACK_ADDRESSES[0]
    headers = request.headers.getlist("x-forwarded-for")
    forwarded = [parse_address(entry) for header in headers for entry in header.split(",")]
    address = resolve_client_address(peer, forwarded, context.settings.trusted_proxies)
    if isinstance(address, IPv6Address):
        return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return str(address)


ClientAddress = Annotated[str, Depends(get_client_address)]
