import pytest
from django.core.cache import cache

from installs.throttling import AddressThrottle


@pytest.fixture(autouse=True)
def configure_limit(settings, time_machine):
    settings.ADDRESS_REQUESTS_PER_MINUTE = 2
    time_machine.move_to("2027-01-10 09:00:00+00:00", tick=False)
    cache.clear()


def send_requests(rf, address, request_count):
    request = rf.get("/", REMOTE_ADDR=address)
    return [AddressThrottle().allow_request(request, None) for _ in range(request_count)]


def test_request_above_the_limit_is_refused(rf):
    assert send_requests(rf, "127.0.0.1", 3) == [True, True, False]


def test_addresses_are_counted_separately(rf):
    send_requests(rf, "127.0.0.1", 3)

    assert send_requests(rf, "127.0.0.2", 1) == [True]


def test_count_restarts_in_the_next_window(rf, time_machine):
    send_requests(rf, "127.0.0.1", 3)
    time_machine.shift(60)

    assert send_requests(rf, "127.0.0.1", 1) == [True]
