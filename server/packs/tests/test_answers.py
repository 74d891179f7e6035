import pytest

from packs.building.answers import build_hint, list_accepted_answers, list_instruction_tenses
from packs.tests.support import create_question


def test_accepts_the_subject_repeated_or_joined():
    question = create_question("She [has eaten].", "She", "he", "eat", "presentPerfect")
    assert list_accepted_answers(question) == [
        "has eaten",
        "she has eaten",
        "she's eaten",
        "'s eaten",
    ]


def test_lists_the_written_answer_first():
    question = create_question("I [won't go].", "I", "I", "go", "futureSimple", form="negative")
    answers = list_accepted_answers(question)
    assert answers[0] == "won't go"
    assert {"will not go", "i'll not go", "shall not go"} <= set(answers)


def test_accepts_american_spelling():
    question = create_question("We [travelled].", "We", "we", "travel", "pastSimple")
    assert "traveled" in list_accepted_answers(question)


def test_rejects_a_clitic_that_would_join_another_word():
    question = create_question("They both [have left].", "They", "they", "leave", "presentPerfect")
    assert "'ve left" not in list_accepted_answers(question)


def test_rejects_a_clitic_on_a_coordinated_subject():
    question = create_question("Mia and I [will go].", "Mia and I", "we", "go", "futureSimple")
    assert not [answer for answer in list_accepted_answers(question) if "'ll" in answer]


def test_rejects_the_variant_with_another_meaning():
    question = create_question("He [lay] in bed.", "He", "he", "lie", "pastSimple")
    assert list_accepted_answers(question) == ["lay", "he lay"]


@pytest.mark.parametrize(
    ("fields", "expected_hint"),
    [
        ({}, "eat"),
        ({"form": "negative"}, "not / eat"),
        ({"form": "question", "adverb": "ever"}, "Ben / ever / eat"),
        ({"type": "choice"}, ""),
    ],
)
def test_builds_the_hint(fields, expected_hint):
    question = create_question("Ben [eats].", "Ben", "he", "eat", "presentSimple", **fields)
    assert build_hint(question) == expected_hint


def test_instruction_order_does_not_reveal_the_answer():
    question = create_question(
        "Ben [has eaten].", "Ben", "he", "eat", "presentPerfect", contrast="pastSimple"
    )
    assert list_instruction_tenses(question) == ["pastSimple", "presentPerfect"]
