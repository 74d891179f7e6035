import pytest

from grammar.inflection import SpellingRule, find_base_forms, inflect_verb, is_known_verb
from grammar.lexicon import find_intended_verb
from grammar.words.irregular_verbs import IRREGULAR_VERBS


@pytest.mark.parametrize(
    ("verb", "expected", "rule"),
    [
        ("sway", "sways", SpellingRule.ADD_SUFFIX),
        ("munch", "munches", SpellingRule.ADD_ES),
        ("veto", "vetoes", SpellingRule.ADD_ES),
        ("spy", "spies", SpellingRule.Y_TO_I),
        ("quiz", "quizzes", SpellingRule.DOUBLE_CONSONANT),
        ("have", "has", SpellingRule.IRREGULAR),
    ],
)
def test_third_person(verb, expected, rule):
    forms = inflect_verb(verb)
    assert (forms.third_person, forms.third_person_rule) == ((expected,), rule)


@pytest.mark.parametrize(
    ("verb", "expected", "rule"),
    [
        ("wipe", ("wiped",), SpellingRule.ADD_D),
        ("deny", ("denied",), SpellingRule.Y_TO_I),
        ("grin", ("grinned",), SpellingRule.DOUBLE_CONSONANT),
        ("occur", ("occurred",), SpellingRule.DOUBLE_CONSONANT),
        ("gallop", ("galloped",), SpellingRule.ADD_SUFFIX),
        ("box", ("boxed",), SpellingRule.ADD_SUFFIX),
        ("ski", ("skied",), SpellingRule.ADD_SUFFIX),
        ("mimic", ("mimicked",), SpellingRule.ADD_K),
        ("pedal", ("pedalled", "pedaled"), SpellingRule.DOUBLE_L_BRITISH),
        ("fling", ("flung",), SpellingRule.IRREGULAR),
        ("foresee", ("foresaw",), SpellingRule.IRREGULAR),
    ],
)
def test_past(verb, expected, rule):
    forms = inflect_verb(verb)
    assert (forms.past, forms.past_rule) == (expected, rule)


@pytest.mark.parametrize(
    ("verb", "expected", "rule"),
    [
        ("wipe", "wiping", SpellingRule.DROP_E),
        ("disagree", "disagreeing", SpellingRule.KEEP_E),
        ("be", "being", SpellingRule.KEEP_E),
        ("vie", "vying", SpellingRule.IE_TO_Y),
        ("squat", "squatting", SpellingRule.DOUBLE_CONSONANT),
    ],
)
def test_present_participle(verb, expected, rule):
    forms = inflect_verb(verb)
    assert (forms.present_participle, forms.present_participle_rule) == ((expected,), rule)


def test_british_form_comes_first():
    assert inflect_verb("get").past_participle == ("got", "gotten")


def test_verb_with_only_an_irregular_participle_is_irregular():
    assert inflect_verb("sow").is_irregular
    assert not inflect_verb("row").is_irregular


def test_every_irregular_form_leads_back_to_its_verb():
    for base, (past, participles) in IRREGULAR_VERBS.items():
        assert all(base in find_base_forms(form) for form in past + participles)


def test_ambiguous_form_lists_the_irregular_verb_first():
    assert find_base_forms("lay") == ("lie", "lay")


@pytest.mark.parametrize("word", ["must", "happiness", "went", ""])
def test_is_known_verb_rejects_anything_but_a_base_form(word):
    assert not is_known_verb(word)


@pytest.mark.parametrize(
    ("word", "expected"),
    [("flied", "fly"), ("droped", "drop"), ("rideing", "ride"), ("wented", "go"), ("sofa", None)],
)
def test_find_intended_verb(word, expected):
    assert find_intended_verb(word) == expected
