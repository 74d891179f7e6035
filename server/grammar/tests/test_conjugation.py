import pytest

from grammar.analysis import find_verb_groups
from grammar.conjugation import conjugate_verb
from grammar.tenses import Form, Person, Tense


def test_twelve_statements():
    groups = [conjugate_verb("Mia", Person.HE, "draw", tense).verb_groups[0] for tense in Tense]
    assert groups == [
        "draws",
        "is drawing",
        "drew",
        "will draw",
        "was drawing",
        "has drawn",
        "has been drawing",
        "had drawn",
        "will be drawing",
        "will have drawn",
        "had been drawing",
        "will have been drawing",
    ]


def test_negative_lists_both_contractions():
    result = conjugate_verb("they", Person.THEY, "eat", Tense.PRESENT_PERFECT, Form.NEGATIVE)
    assert result.clauses == ("they have not eaten", "they haven't eaten", "they've not eaten")


def test_am_not_contracts_only_with_the_subject():
    result = conjugate_verb("I", Person.FIRST_SINGULAR, "be", Tense.PRESENT_SIMPLE, Form.NEGATIVE)
    assert result.clauses == ("I am not", "I'm not")


def test_main_verb_have_never_contracts():
    assert conjugate_verb("he", Person.HE, "have", Tense.PRESENT_SIMPLE).clauses == ("he has",)


def test_plural_noun_takes_no_clitic():
    result = conjugate_verb("the cats", Person.THEY, "nap", Tense.PRESENT_CONTINUOUS)
    assert result.clitic_groups == ()


@pytest.mark.parametrize(("verb", "expected"), [("be", "was Ben"), ("hide", "did Ben hide")])
def test_question_uses_do_except_for_be(verb, expected):
    result = conjugate_verb("Ben", Person.HE, verb, Tense.PAST_SIMPLE, Form.QUESTION)
    assert result.verb_groups == (expected,)


@pytest.mark.parametrize(
    ("verb", "tense", "form", "adverb", "expected"),
    [
        ("sing", Tense.PRESENT_SIMPLE, Form.STATEMENT, "often", "often sings"),
        ("be", Tense.PRESENT_SIMPLE, Form.STATEMENT, "often", "is often"),
        ("sing", Tense.PRESENT_PERFECT, Form.QUESTION, "ever", "has Ben ever sung"),
        ("sing", Tense.PRESENT_PERFECT, Form.NEGATIVE, "still", "still hasn't sung"),
        ("sing", Tense.FUTURE_PERFECT, Form.STATEMENT, "already", "will have already sung"),
    ],
)
def test_adverb_position(verb, tense, form, adverb, expected):
    assert expected in conjugate_verb("Ben", Person.HE, verb, tense, form, adverb).verb_groups


def test_american_spelling_follows_the_british_one():
    result = conjugate_verb("Ben", Person.HE, "practise", Tense.PAST_SIMPLE)
    assert result.verb_groups == ("practised", "practiced")


@pytest.mark.parametrize("form", Form)
@pytest.mark.parametrize("tense", Tense)
def test_analysis_recovers_the_tense_and_form_of_every_variant(tense, form):
    for clause in conjugate_verb("she", Person.HE, "write", tense, form).clauses:
        group = find_verb_groups(f"{clause} a poem")[0]
        assert (group.tense, group.form, group.verb) == (tense, form, "write"), clause
