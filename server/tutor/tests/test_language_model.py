import json
import time

import pytest
from werkzeug import Response

pytestmark = pytest.mark.django_db

PATH = "/v1/chat/completions"
QUESTION = "Is a semicolon like a comma?"
ANSWER = "A **semicolon** joins two sentences.\n> I ran; she walked."


@pytest.fixture
def model(httpserver, settings):
    settings.TUTOR_MODEL_URL = httpserver.url_for(PATH)
    return httpserver.expect_request(PATH, method="POST")


def respond_with(model, content):
    model.respond_with_json({"choices": [{"message": {"role": "assistant", "content": content}}]})


def test_model_answers_a_grammar_question_that_has_no_note(model, post_question):
    respond_with(model, ANSWER)

    body = post_question(QUESTION).json()

    assert (body["answer"], body["kind"], body["sourceId"]) == (ANSWER, "grammar", "model")


def test_model_is_not_called_after_the_limit(model, httpserver, post_question, settings):
    respond_with(model, ANSWER)
    settings.TUTOR_DAILY_QUESTION_LIMIT = 1

    assert [post_question(QUESTION).status_code for _ in range(2)] == [200, 429]
    assert len(httpserver.log) == 1


def test_request_has_the_nearest_notes_and_no_install_id(
    model, httpserver, post_question, install_id
):
    respond_with(model, ANSWER)

    post_question(QUESTION)

    request, _ = httpserver.log[0]
    system_message, user_message = request.json["messages"]
    assert "A **comma** separates" in system_message["content"]
    assert user_message == {"role": "user", "content": QUESTION}
    assert str(install_id) not in f"{request.headers}{request.data}"


@pytest.mark.parametrize(
    "question",
    [
        "Since or for?",
        "who won the world cup",
        f"My name is Mia Lee. {QUESTION}",
        f"{QUESTION} Ring 91234567",
        f"I am scared. {QUESTION}",
    ],
)
def test_built_in_off_topic_and_personal_questions_are_not_sent(model, httpserver, ask, question):
    respond_with(model, ANSWER)

    ask(question)

    assert httpserver.log == []


def test_name_is_replaced_before_the_question_is_sent(model, httpserver, ask):
    respond_with(model, ANSWER)

    ask(f"I’m Peter Wong. {QUESTION}")

    request, _ = httpserver.log[0]
    assert request.json["messages"][1]["content"] == f"I'm Hop. {QUESTION}"


def test_links_and_reasoning_are_removed(model, ask):
    respond_with(model, "<think>hmm</think>It joins sentences. https://example.com/semicolon")

    assert ask(QUESTION).answer == "It joins sentences."


def test_long_answer_is_shortened(model, ask):
    respond_with(model, "It joins two sentences. " * 100)

    assert 600 < len(ask(QUESTION).answer) < 700


def test_simplified_answer_becomes_traditional(model, ask):
    respond_with(model, "分号用来连接两个句子。")

    assert ask("英文的分號是甚麼").answer == "分號用來連接兩個句子。"


@pytest.mark.parametrize("content", ["", None, "UNSURE", "It is a shitty mark.", "分號連接句子。"])
def test_empty_unsure_unsafe_or_wrong_language_answer_is_discarded(model, ask, content):
    respond_with(model, content)

    assert ask(QUESTION).kind == "unknown"


@pytest.mark.parametrize(
    ("body", "status"),
    [(QUESTION, 500), (QUESTION, 200), ("x" * 70_000, 200)],
    ids=["error", "notJson", "oversized"],
)
def test_failed_call_falls_back_without_logging_the_question(model, ask, caplog, body, status):
    model.respond_with_data(body, status=status)

    assert ask(QUESTION).kind == "unknown"
    assert "model call failed" in caplog.text
    assert "semicolon" not in caplog.text


def test_slow_model_times_out(model, ask, settings):
    def respond_slowly(request):
        time.sleep(0.3)
        return Response(json.dumps({"choices": [{"message": {"content": ANSWER}}]}))

    settings.TUTOR_MODEL_TIMEOUT_SECONDS = 0.05
    model.respond_with_handler(respond_slowly)

    assert ask(QUESTION).kind == "unknown"


def test_calls_stop_at_the_global_daily_limit(model, ask, settings):
    settings.TUTOR_MODEL_DAILY_CALL_LIMIT = 2
    respond_with(model, ANSWER)

    assert [ask(QUESTION).kind for _ in range(3)] == ["grammar", "grammar", "unknown"]
