import hashlib
import logging
import math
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
        # A key can be an e-mail address, which Redis must not hold.
        identifiers = (limit.name, hashlib.sha256(key.encode()).hexdigest())
        try:
            if self._strategy.hit(item, *identifiers):
                return
            reset_time = self._strategy.get_window_stats(item, *identifiers).reset_time
        except RedisError as error:
            if limit.is_required:
                raise ServiceUnavailableError(f"rate limit {limit.name} requires Redis") from error
            logger.warning("Redis is unavailable; rate limit %s is skipped", limit.name)
            return
        raise RateLimitedError(
            f"rate limit {limit.name} ({limit.rate}) exceeded",
            retry_after_seconds=max(1, math.ceil(reset_time - get_utc_now().timestamp())),
        )
