import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tutor.answering import answer_question, list_source_ids
from tutor.filters import remove_links, truncate_answer
from tutor.reply import MAX_ANSWER_LENGTH, Language
from tutor.text import has_chinese

QUESTION_PARTS = [
    *("is this right?", "what tense is", "past tense of", "make it negative:", "plural of", "or"),
    *("he", "I", "they", "go", "went", "is", "have", "been", "eating", "can", "not", "a", "an"),
    *(
        "___",
        "(go)",
        "(",
        ")",
        '"',
        "'",
        "/",
        ":",
        ".",
        "{0}",
        "對嗎",
        "的過去式",
        "改成問句",
        "還是",
    ),
    *("present perfect", "yesterday", "example.com", "ing", "s"),
]


@pytest.mark.parametrize(
    "link",
    ["https://example.com/a?b=1", "www.example.hk", "example.org/go", "a@example.com", "192.0.2.1"],
)
def test_link_is_removed(link):
    assert remove_links(f"請看{link}吧") == "請看吧"


def test_markdown_link_keeps_its_label():
    assert remove_links("See [verbs](https://example.com).") == "See verbs."


def test_sentences_without_a_space_are_not_a_link():
    assert remove_links("I ran.She walked at 3 p.m.") == "I ran.She walked at 3 p.m."


def test_long_answer_ends_at_a_sentence():
    assert truncate_answer("One two. Three four five.", max_length=20) == "One two."


@settings(max_examples=300)
@given(
    st.lists(st.sampled_from(QUESTION_PARTS), min_size=1, max_size=10).map(" ".join)
    | st.text(min_size=1, max_size=300),
    st.sampled_from(Language),
)
def test_any_question_gets_a_valid_reply(question, language):
    reply = answer_question(question, language)

    assert 0 < len(reply.answer) <= MAX_ANSWER_LENGTH
    assert has_chinese(reply.answer) or language is Language.ENGLISH
    assert "example.com" not in reply.answer
    assert reply.source_id in list_source_ids()
    assert len(reply.follow_ups) <= 3
