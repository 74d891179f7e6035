import pytest

from grammar.analysis import find_verb_groups
from grammar.tenses import Form, Person, Tense


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("the hamsters sleep all day", Tense.PRESENT_SIMPLE),
        ("He's feeding the turtle.", Tense.PRESENT_CONTINUOUS),
        ("He's fed the turtle.", Tense.PRESENT_PERFECT),
        ("It's made of bamboo.", Tense.PRESENT_SIMPLE),
        ("We'd packed our bags.", Tense.PAST_PERFECT),
        ("The lanterns were lit at dusk.", Tense.PAST_SIMPLE),
        ("The road is being repaired.", Tense.PRESENT_CONTINUOUS),
        ("The story is interesting.", Tense.PRESENT_SIMPLE),
        ("My hobby is drawing.", Tense.PRESENT_SIMPLE),
        ("Mia cut the ribbon.", Tense.PAST_SIMPLE),
        ("We cut the ribbon last night.", Tense.PAST_SIMPLE),
        ("We cut the grass every week.", Tense.PRESENT_SIMPLE),
        ("how long have your cousins been waiting", Tense.PRESENT_PERFECT_CONTINUOUS),
        ("Ｓｈｅ　ｗｏｎ’ｔ　ｃｒｙ。", Tense.FUTURE_SIMPLE),
        ("The bus has not yet left.", Tense.PRESENT_PERFECT),
        ("What were you two doing?", Tense.PAST_CONTINUOUS),
        ("Mia, my cousin, lives in the U.K.", Tense.PRESENT_SIMPLE),
        ("i dont know", Tense.PRESENT_SIMPLE),
    ],
)
def test_tense(sentence, expected):
    assert find_verb_groups(sentence)[0].tense is expected


def test_subject_includes_its_modifiers():
    group = find_verb_groups("The boxes under my bed have not been opened.")[0]
    assert (group.subject, group.person) == ("The boxes under my bed", Person.THEY)
    assert (group.auxiliaries, group.main_word) == (("have", "been"), "opened")
    assert (group.form, group.is_passive) == (Form.NEGATIVE, True)


def test_main_clause_comes_first():
    groups = find_verb_groups("When the bell rang, we were painting.")
    assert [group.text for group in groups] == ["were painting", "rang"]


def test_relative_clause_is_a_separate_group():
    groups = find_verb_groups("The girl who won is crying.")
    assert [group.tense for group in groups] == [Tense.PRESENT_CONTINUOUS, Tense.PAST_SIMPLE]


def test_modal_has_no_tense():
    group = find_verb_groups("Frogs can jump.")[0]
    assert (group.tense, group.modal) == (None, "can")


def test_imperative_has_no_tense():
    group = find_verb_groups("Wash your hands.")[0]
    assert (group.tense, group.is_imperative) == (None, True)


@pytest.mark.parametrize(("ending", "expected"), [("to bake a pie", True), ("to the zoo", False)])
def test_going_to_needs_an_infinitive(ending, expected):
    assert find_verb_groups(f"We are going {ending}.")[0].is_going_to is expected


def test_time_expression_is_reported_as_written():
    assert find_verb_groups("Two weeks ago we moved.")[0].time_expression == "Two weeks ago"


@pytest.mark.parametrize("text", ["", "a big red apple", "時態", "?!"])
def test_text_without_a_verb_has_no_group(text):
    assert find_verb_groups(text) == ()


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Our ferry, always a slow boat, will leave at six.", Tense.FUTURE_SIMPLE),
        ("Lanterns made of paper have been hung up.", Tense.PRESENT_PERFECT),
        ("Sandy's riding a pony.", Tense.PRESENT_CONTINUOUS),
        ("Ben you've dropped a sock.", Tense.PRESENT_PERFECT),
        ("We sure did.", Tense.PAST_SIMPLE),
        ("They were singing, weren't they?", Tense.PAST_CONTINUOUS),
        ("I hurt my toe.", Tense.PAST_SIMPLE),
    ],
)
def test_tense_survives_an_unusual_subject_or_ending(sentence, expected):
    assert find_verb_groups(sentence)[0].tense is expected


def test_form_that_is_both_present_and_past_is_uncertain():
    assert not find_verb_groups("We read comics.")[0].is_certain
