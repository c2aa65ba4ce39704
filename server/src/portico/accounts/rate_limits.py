"""Rate limits of sign-in. Per-client rates allow for the many phones behind one carrier address."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NamedTuple

from portico.core.rate_limits import RateLimit, RateLimiter


class SignInRates(NamedTuple):
    name: str
    per_client_and_email: str
    per_client: str
    per_email: str


PASSWORD_FAILURE_RATES = SignInRates(
    "password", per_client_and_email="10/15 minutes", per_client="200/hour", per_email="50/hour"
)
# The per-address windows are shorter than a link's lifetime. If other clients exhaust one, the
# links that they requested are still valid in the user's inbox.
MAGIC_LINK_RATES = SignInRates(
    "link", per_client_and_email="5/10 minutes", per_client="300/hour", per_email="15/10 minutes"
)


def list_keyed_limits(
    rates: SignInRates, email: str, client_address: str
) -> list[tuple[RateLimit, str]]:
    """List the narrowest limit first, so that one client cannot exhaust an address's limit."""
    return [
        (RateLimit(f"{rates.name}_per_{scope}", rate, is_required=True), key)
        for scope, rate, key in (
            ("client_and_email", rates.per_client_and_email, f"{client_address} {email}"),
            ("client", rates.per_client, client_address),
            ("email", rates.per_email, email),
        )
    ]


def record_link_request(limiter: RateLimiter, *, email: str, client_address: str) -> None:
    for limit, key in list_keyed_limits(MAGIC_LINK_RATES, email, client_address):
        limiter.record_attempt(limit, key)


@contextmanager
def limit_password_failures(
    limiter: RateLimiter, *, email: str, client_address: str
) -> Iterator[None]:
    """Count the attempt first and revert it on success, so that parallel guesses all count."""
    keyed_limits = list_keyed_limits(PASSWORD_FAILURE_RATES, email, client_address)
    for limit, key in keyed_limits:
        limiter.record_attempt(limit, key)
    yield
    for limit, key in keyed_limits:
        limiter.revert_attempt(limit, key)
