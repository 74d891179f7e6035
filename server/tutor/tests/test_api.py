import re
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

pytestmark = pytest.mark.django_db


def test_reply_has_every_field(post_question):
    body = post_question("Is this right? He go to school.").json()

    assert "> He goes to school." in body.pop("answer")
    assert body == {
        "remaining": 19,
        "kind": "grammar",
        "tenseId": "presentSimple",
        "verdict": "incorrect",
        "followUps": ["When does a verb need -s?", "When do I use the Present Simple?"],
        "sourceId": "rule:check.thirdPersonS",
    }


def test_english_question_is_answered_in_the_requested_language(post_question):
    body = post_question("When do I use past continuous?", "zh-Hant").json()

    assert re.match(r"\*\*Past Continuous\*\*（過去進行式）", body["answer"])
    assert body["followUps"][0] == "簡單過去式和過去進行式有甚麼分別？"


def test_question_of_300_characters_is_answered(post_question):
    assert post_question("時" * 300).status_code == 200


def test_expired_install_is_refused(post_question):
    post_question()

    with time_machine.travel(timezone.now() + timedelta(days=11)):
        response = post_question()

    assert (response.status_code, response.json()["code"]) == (403, "entitlement_expired")


def test_answer_takes_two_queries(post_question, django_assert_num_queries):
    post_question()

    with django_assert_num_queries(2):
        post_question()
