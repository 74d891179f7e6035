"""The checker abstains where a correction or an approval could be wrong."""

import pytest

from grammar.checking import check_sentence
from grammar.results import Verdict


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("We have same hat.", "We have the same hat."),
        ("She is a youngest girl here.", "She is the youngest girl here."),
        ("Are you teacher?", "Are you a teacher?"),
    ],
)
def test_article_follows_the_modifier(sentence, expected):
    assert check_sentence(sentence).corrected == expected


@pytest.mark.parametrize(
    "sentence",
    [
        "I am first student here.",
        "He is only boy here.",
        "I want other pen.",
        "He is teacher of my class.",
        "This is Ben bag.",
        "She is a six years old girl.",
        "Who is you teacher?",
        "She is most famous singer.",
        "I have a few money.",
        "I have many homeworks.",
        "I have many time.",
        "I wear a glasses.",
        "They are a doctors.",
        "I have both pen and ruler.",
        "I saw she mother.",
        "I no have pen.",
        "We have dance class.",
        "I have drink.",
        "This is watch.",
        "I like bear.",
        "Who book is this?",
        "What is you name?",
        "I go to they home.",
        "It is too big bag.",
        "Her play piano.",
        "I saw they playing.",
    ],
)
def test_mistake_with_several_corrections_is_unsure(sentence):
    assert check_sentence(sentence).verdict is Verdict.UNSURE


@pytest.mark.parametrize(
    ("doubtful", "correct"),
    [
        ("She suggested me to wait.", "She asked me to wait."),
        ("I phoned to him.", "I phoned him."),
        ("I want that you stay.", "I hope that you stay."),
        ("I wish I can fly.", "I wish I could fly."),
        ("I am used to get up early.", "I am used to getting up early."),
        ("I am difficult to learn English.", "It is difficult to learn English."),
        ("She cut himself.", "She cut herself."),
        ("Can I lend your ruler?", "I lent your ruler to Ben."),
        ("Here have many cars.", "Here are many cars."),
        ("He is so short to reach it.", "He is too short to reach it."),
        ("I have gone to Japan twice.", "I have been to Japan twice."),
        ("I don't like it too.", "I don't like it either."),
        ("I prefer tea than milk.", "I prefer tea to milk."),
        ("We came by the bus.", "We stood by the bus stop."),
        ("He is the most tallest.", "He is the most honest."),
        ("He is as taller as me.", "He is as tall as me."),
        ("He has less friends.", "He has fewer friends."),
        ("They are best students.", "They are best friends."),
        ("He hit the ball hardly.", "He hit the ball hard."),
        ("I want some rices.", "She waters the plants."),
        ("He is older than me two years.", "He is older than me."),
        ("I borrowed my pen to him.", "I borrowed a pen to write."),
        ("I am eight years.", "I am eight years old."),
        ("I have a pen and two book.", "I have a pen and two books."),
        ("I have some book.", "I have some books."),
        ("We play the tennis.", "We play the piano."),
        ("Moon is bright.", "The moon is bright."),
        ("I have a MP3.", "I have an MP3."),
        ("My birthday is on June.", "My birthday is on June 5."),
        ("I live at Taipei.", "I live in Taipei."),
        ("I have a red big ball.", "I have a big red ball."),
        ("He walks slow.", "He walks slowly."),
        ("My sister bag is pink.", "My sister's bag is pink."),
    ],
)
def test_only_the_correct_wording_is_approved(doubtful, correct):
    assert check_sentence(doubtful).verdict is Verdict.UNSURE
    assert check_sentence(correct).verdict is Verdict.CORRECT


def test_misformed_plural_after_a_number_is_corrected():
    assert check_sentence("I saw two mans.").corrected == "I saw two men."
