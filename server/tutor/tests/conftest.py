import pytest


@pytest.fixture
def post_question(api_client):
    def post(question="Since or for?", lang="en"):
        return api_client.post("/tutor", {"question": question, "lang": lang}, format="json")

    return post


@pytest.fixture
def failing_tutor(monkeypatch):
    def raise_error(text, language):
        try:
            raise KeyError(text)
        except KeyError as error:
            raise ValueError(f"cannot parse {text}") from error

    monkeypatch.setattr("tutor.views.answer_question", raise_error)
