import uuid
from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support import QUESTION_BODY, create_client, get_error

pytestmark = pytest.mark.django_db(transaction=True)

ADDRESS_LIMIT = 40


@pytest.fixture(scope="module")
def server(start_server):
    return start_server(ADDRESS_REQUESTS_PER_MINUTE=str(ADDRESS_LIMIT))


def send_until_throttled(http_client, method, path, forwarded_for):
    """Stop after enough requests to exceed the limit even if a new minute starts."""
    for _ in range(2 * ADDRESS_LIMIT + 1):
        response = http_client.request(method, path, headers={"X-Forwarded-For": forwarded_for})
        if response.status_code == 429:
            break
    return response


def test_two_servers_share_one_exact_daily_quota(server, start_server):
    install_id = uuid.uuid4()

    def post_question(client):
        return client.post("/tutor", json=QUESTION_BODY)

    with (
        create_client(server, install_id) as first_client,
        create_client(start_server(), install_id) as second_client,
        ThreadPoolExecutor(max_workers=8) as executor,
    ):
        responses = list(executor.map(post_question, [first_client, second_client] * 30))

    remaining_counts = [
        response.json()["remaining"] for response in responses if response.is_success
    ]
    assert sorted(remaining_counts) == list(range(20))
    error_codes = {response.json()["code"] for response in responses if response.is_error}
    assert error_codes == {"daily_limit_reached"}


@pytest.mark.parametrize(
    ("method", "path", "address"),
    [
        ("GET", "/entitlement", "127.0.0.2"),
        ("POST", "/purchases", "127.0.0.3"),
        ("POST", "/tutor", "127.0.0.4"),
        ("POST", "/tutor/reports", "127.0.0.5"),
    ],
)
def test_too_frequent_requests_return_429(http_client, method, path, address):
    response = send_until_throttled(http_client, method, path, address)

    assert get_error(response) == (429, "throttled")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_address_that_the_client_claims_is_not_counted(http_client):
    send_until_throttled(http_client, "GET", "/entitlement", "127.0.0.6, 127.0.0.7")

    response = http_client.get("/entitlement", headers={"X-Forwarded-For": "127.0.0.6"})

    assert response.status_code == 200
