import time

from django.conf import settings
from django.core.cache import cache
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

WINDOW_SECONDS = 60


class AddressThrottle(BaseThrottle):
    """Limit requests per client address in fixed one-minute windows.

    The counter's key is a keyed hash of the address and the window, held in process memory, so
    no address is stored.
    """

    def allow_request(self, request: Request, view: APIView) -> bool:
        limit: int | None = settings.ADDRESS_REQUESTS_PER_MINUTE
        if limit is None:
            return True
        window_index = int(time.time() // WINDOW_SECONDS)
        key = salted_hmac(f"address-throttle-{window_index}", self.get_ident(request)).hexdigest()
        cache.add(key, 0, timeout=WINDOW_SECONDS)
        return cache.incr(key) <= limit

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS
