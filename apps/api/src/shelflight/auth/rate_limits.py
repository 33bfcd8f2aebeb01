"""Per-user limits on writes. Each worker process counts separately."""

import math
import time

from fastapi import Request
from limits import RateLimitItem, RateLimitItemPerHour, RateLimitItemPerMinute
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter

from shelflight.auth.dependencies import CurrentUser
from shelflight.core.errors import RateLimitError
from shelflight.models.user import User

WRITE_LIMIT = RateLimitItemPerMinute(300)
UPLOAD_LIMIT = RateLimitItemPerHour(100)


def create_rate_limiter() -> RateLimiter:
    return FixedWindowRateLimiter(MemoryStorage())


async def limit_writes(request: Request, user: CurrentUser) -> None:
    if request.method != "GET":
        _enforce_limit(request.app.state.rate_limiter, WRITE_LIMIT, user)


async def limit_uploads(request: Request, user: CurrentUser) -> None:
    _enforce_limit(request.app.state.rate_limiter, UPLOAD_LIMIT, user)


def _enforce_limit(limiter: RateLimiter, limit: RateLimitItem, user: User) -> None:
    if limiter.hit(limit, str(user.id)):
        return
    reset_time = limiter.get_window_stats(limit, str(user.id)).reset_time
    retry_seconds = max(1, math.ceil(reset_time - time.time()))
    raise RateLimitError(
        "rate_limited",
        f"You’re doing that too often. Try again in {math.ceil(retry_seconds / 60)} min.",
        {"Retry-After": str(retry_seconds)},
    )
