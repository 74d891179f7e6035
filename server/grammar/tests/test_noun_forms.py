import pytest

from grammar.noun_forms import choose_article, pluralize_noun


@pytest.mark.parametrize(
    ("singular", "expected"),
    [
        ("cat", ("cats",)),
        ("bench", ("benches",)),
        ("puppy", ("puppies",)),
        ("monkey", ("monkeys",)),
        ("knife", ("knives",)),
        ("fisherman", ("fishermen",)),
        ("mango", ("mangoes", "mangos")),
        ("sheep", ("sheep",)),
        ("homework", ()),
        ("quickly", ()),
    ],
)
def test_pluralize_noun(singular, expected):
    assert pluralize_noun(singular) == expected


@pytest.mark.parametrize(
    ("word", "expected"),
    [
        ("egg", "an"),
        ("hour", "an"),
        ("house", "a"),
        ("uniform", "a"),
        ("uncle", "an"),
        ("mtr", None),
    ],
)
def test_choose_article(word, expected):
    assert choose_article(word) == expected
