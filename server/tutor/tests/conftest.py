import pytest

from tutor.answering import answer_question
from tutor.reply import Language
from tutor.text import has_chinese


@pytest.fixture
def post_question(api_client):
    def post(question="Since or for?", lang="en"):
        return api_client.post("/tutor", {"question": question, "lang": lang}, format="json")

    return post


@pytest.fixture
def failing_tutor(monkeypatch):
    def raise_error(text, language, **options):
        try:
            raise KeyError(text)
        except KeyError as error:
            raise ValueError(f"cannot parse {text}") from error

    monkeypatch.setattr("tutor.views.answer_question", raise_error)


@pytest.fixture
def ask():
    """Return a function that answers a question in the language that it is written in."""

    def ask_question(question):
        language = Language.CHINESE if has_chinese(question) else Language.ENGLISH
        return answer_question(question, language)

    return ask_question
