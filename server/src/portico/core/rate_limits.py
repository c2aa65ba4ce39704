import hashlib
import logging
import math
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from limits import parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from portico.core.clock import get_utc_now
from portico.core.errors import RateLimitedError, ServiceUnavailableError
from portico.core.settings import Settings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: str
    """In the notation of the `limits` package, such as "5/hour"."""
    is_required: bool = False
    """Without Redis, a required limit fails the request with 503; any other is skipped."""


def hash_key(key: str) -> str:
    # A key can be an e-mail address, which Redis must not hold.
    return hashlib.sha256(key.encode()).hexdigest()


@contextmanager
def handle_redis_failure(limit: RateLimit) -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        if limit.is_required:
            raise ServiceUnavailableError(f"rate limit {limit.name} requires Redis") from error
        logger.warning("Redis is unavailable; rate limit %s is skipped", limit.name)


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            settings.redis_url,
            connection_pool=redis.connection_pool,
            key_prefix=f"{settings.redis_namespace}:limits",
        )
        self._strategy = FixedWindowRateLimiter(storage)

    def record_attempt(self, limit: RateLimit, key: str) -> None:
        """Count one attempt by `key`, and raise `RateLimitedError` once it exceeds `limit`."""
        item = parse(limit.rate)
        with handle_redis_failure(limit):
            if self._strategy.hit(item, limit.name, hash_key(key)):
                return
            reset_time = self._strategy.get_window_stats(item, limit.name, hash_key(key)).reset_time
            raise RateLimitedError(
                f"rate limit {limit.name} ({limit.rate}) exceeded",
                retry_after_seconds=max(1, math.ceil(reset_time - get_utc_now().timestamp())),
            )

    def revert_attempt(self, limit: RateLimit, key: str) -> None:
        """Undo one `record_attempt`, for a limit that counts only failures."""
        with handle_redis_failure(limit):
            self._strategy.hit(parse(limit.rate), limit.name, hash_key(key), cost=-1)
