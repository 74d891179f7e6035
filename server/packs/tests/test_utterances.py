import pytest

from packs.content.schema import IrregularVerb
from packs.speech.pronunciation import find_pronunciations, find_rising_word_indexes
from packs.speech.utterances import create_irregular_verb_utterance, create_question_utterance
from packs.tests.support import create_question

READ_BASE_PHONES, READ_PAST_PHONES = "r iy1 d", "r eh1 d"


@pytest.mark.parametrize(
    ("sentence", "tense", "form", "expected_phones"),
    [
        ("I [read] books.", "presentSimple", "statement", READ_BASE_PHONES),
        ("I [read] books.", "pastSimple", "statement", READ_PAST_PHONES),
        ("I [didn't read] books.", "pastSimple", "negative", READ_BASE_PHONES),
        ("[Did I read] it?", "pastSimple", "question", READ_BASE_PHONES),
        ("I [will read] it.", "futureSimple", "statement", READ_BASE_PHONES),
        ("I [will have read] it.", "futurePerfect", "statement", READ_PAST_PHONES),
    ],
)
def test_pronounces_read_by_verb_form(sentence, tense, form, expected_phones):
    utterance = create_question_utterance(
        create_question(sentence, "I", "I", "read", tense, form=form)
    )
    assert utterance.pronunciations[-1][1] == expected_phones


def test_speaks_an_accented_letter_without_its_accent():
    question = create_question("Zoë [likes] the café.", "Zoë", "he", "like", "presentSimple")
    assert create_question_utterance(question).text == "Zoe likes the cafe."


def test_pronounces_each_form_of_an_irregular_verb():
    verb = IrregularVerb(base="read", past=["read"], pastParticiple=["read"], zh="讀")
    assert create_irregular_verb_utterance(verb).pronunciations == (
        (0, READ_BASE_PHONES),
        (1, READ_PAST_PHONES),
        (2, READ_PAST_PHONES),
    )


@pytest.mark.parametrize(
    ("text", "expected_phones"),
    [
        ("the wind", "w ih1 n d"),
        ("please wind", "w ay1 n d"),
        ("their lives", "l ay1 v z"),
        ("Grandpa lives", "l ih1 v z"),
        ("very close", "k l ow1 s"),
        ("Close", "k l ow1 z"),
        ("has read", READ_PAST_PHONES),
        ("Lamma's", "l aa1 m ax0 z"),
    ],
)
def test_pronounces_a_word_outside_the_verb_group(text, expected_phones):
    assert find_pronunciations(text, {}, is_past_context=False)[-1][1] == expected_phones


@pytest.mark.parametrize(
    ("text", "expected_indexes"),
    [
        ("Do you swim?", (2,)),
        ("Where do you swim?", ()),
        ("Do your homework.", ()),
        ("Ben, have you eaten?", (3,)),
        ("Is it hot? Why is it hot?", (2,)),
        ("Is Mr. Chan here?", (3,)),
    ],
)
def test_only_a_yes_no_question_rises(text, expected_indexes):
    assert find_rising_word_indexes(text) == expected_indexes


def test_a_question_with_alternatives_rises_before_or():
    assert find_rising_word_indexes("Is it hot or cold? Is it wet?") == (2, 7)
