import uuid
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from django.db import connection
from rest_framework.test import APIClient

from tutor.models import DailyCounter
from tutor.quota import get_quota_date
from tutor.tasks import delete_old_counters

pytestmark = pytest.mark.django_db

LAST_MINUTE_IN_HONG_KONG = datetime(2027, 3, 1, 15, 59, tzinfo=UTC)


def exhaust_quota(install_id):
    DailyCounter.objects.create(date=get_quota_date(), key=str(install_id), count=20)


def get_remaining_count(client):
    return client.get("/tutor").json()["remaining"]


@time_machine.travel(LAST_MINUTE_IN_HONG_KONG)
def test_new_install_has_20_questions_until_midnight_in_hong_kong(api_client):
    assert api_client.get("/tutor").json() == {"remaining": 20, "resetsAt": "2027-03-01T16:00:00Z"}


def test_each_answer_costs_one_question(api_client, post_question):
    assert [post_question().json()["remaining"] for _ in range(2)] == [19, 18]
    assert get_remaining_count(api_client) == 18


@time_machine.travel(LAST_MINUTE_IN_HONG_KONG, tick=False)
def test_question_21_is_refused(install_id, post_question):
    exhaust_quota(install_id)

    response = post_question()

    assert response.status_code == 429
    assert response["Retry-After"] == "60"
    assert response.json() == {
        "code": "daily_limit_reached",
        "detail": response.json()["detail"],
        "remaining": 0,
        "resetsAt": "2027-03-01T16:00:00Z",
    }


def test_support_reply_costs_no_question(api_client, post_question):
    assert post_question("my dad hits me").json()["remaining"] == 20
    assert get_remaining_count(api_client) == 20


def test_support_reply_is_given_after_the_limit(install_id, post_question):
    exhaust_quota(install_id)

    body = post_question("my dad hits me").json()

    assert (body["kind"], body["remaining"]) == ("support", 0)


def test_address_limit_applies_to_a_support_reply(post_question, settings):
    settings.ADDRESS_REQUESTS_PER_MINUTE = 0

    assert post_question("my dad hits me").json()["code"] == "throttled"


def test_quota_resets_at_midnight(install_id, post_question):
    with time_machine.travel(LAST_MINUTE_IN_HONG_KONG) as clock:
        exhaust_quota(install_id)
        clock.shift(timedelta(minutes=1))

        assert post_question().json()["remaining"] == 19


def test_installs_have_separate_quotas(post_question):
    exhaust_quota(uuid.uuid4())

    assert post_question().json()["remaining"] == 19


@pytest.mark.parametrize(
    ("question", "lang"), [("", "en"), (" ", "en"), ("a" * 301, "en"), ("a\0", "en"), ("a", "fr")]
)
def test_invalid_request_costs_no_question(api_client, post_question, question, lang):
    assert post_question(question, lang).status_code == 400
    assert get_remaining_count(api_client) == 20


@pytest.mark.usefixtures("failing_tutor")
def test_server_failure_costs_no_question(api_client, post_question):
    response = post_question()

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert get_remaining_count(api_client) == 20


def test_address_throttled_request_makes_no_query(
    post_question, settings, django_assert_num_queries
):
    settings.ADDRESS_REQUESTS_PER_MINUTE = 0

    with django_assert_num_queries(0):
        response = post_question()

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


@pytest.mark.django_db(transaction=True)
def test_exactly_20_of_100_concurrent_questions_are_answered(install_id):
    def post_from_thread(_):
        client = APIClient(headers={"X-Install-Id": str(install_id)})
        try:
            return client.post("/tutor", {"question": "Was or were?", "lang": "en"}, format="json")
        finally:
            connection.close()

    with ThreadPoolExecutor(max_workers=25) as executor:
        responses = list(executor.map(post_from_thread, range(100)))

    assert sorted(response.status_code for response in responses) == [200] * 20 + [429] * 80
    answers = [response.json() for response in responses if response.status_code == 200]
    assert sorted(answer["remaining"] for answer in answers) == list(range(20))


def test_cleanup_keeps_only_the_counters_of_today_and_yesterday():
    dates = [get_quota_date() - timedelta(days=age) for age in range(4)]
    DailyCounter.objects.bulk_create(DailyCounter(date=date, key="a", count=1) for date in dates)

    assert delete_old_counters() == 2
    assert set(DailyCounter.objects.values_list("date", flat=True)) == set(dates[:2])
