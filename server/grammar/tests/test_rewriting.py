import pytest

from grammar.results import Rule
from grammar.rewriting import rewrite_sentence
from grammar.tenses import Form, Tense


@pytest.mark.parametrize(
    ("sentence", "form", "expected"),
    [
        ("mia feeds the cat", Form.NEGATIVE, "Mia does not feed the cat."),
        ("We found some shells.", Form.NEGATIVE, "We did not find any shells."),
        ("I have a kite.", Form.NEGATIVE, "I do not have a kite."),
        ("Open the box.", Form.NEGATIVE, "Do not open the box."),
        ("The twins have left.", Form.QUESTION, "Have the twins left?"),
        ("Ben's always early.", Form.QUESTION, "Is Ben always early?"),
        ("Did Ben catch it?", Form.STATEMENT, "Ben caught it."),
        ("Mia has already left.", Form.NEGATIVE, "Mia has not left yet."),
        ("Next week, they will move.", Form.QUESTION, "Will they move next week?"),
        ("I can have some soup.", Form.QUESTION, "Can I have some soup?"),
    ],
)
def test_form_change(sentence, form, expected):
    assert rewrite_sentence(sentence, form=form).sentence == expected


@pytest.mark.parametrize(
    ("sentence", "tense", "expected"),
    [
        ("Hop digs a hole and sits in it.", Tense.PAST_SIMPLE, "Hop dug a hole and sat in it."),
        ("She doesn't sing.", Tense.FUTURE_SIMPLE, "She won't sing."),
        ("Where do you swim?", Tense.PAST_CONTINUOUS, "Where were you swimming?"),
        ("The gate is locked by Dad.", Tense.PRESENT_PERFECT, "The gate has been locked by Dad."),
        ("When it rains, we read.", Tense.FUTURE_SIMPLE, "When it rains, we will read."),
        ("Ben has got a kite.", Tense.PAST_SIMPLE, "Ben had a kite."),
        ("We have been to Macau.", Tense.PAST_SIMPLE, "We went to Macau."),
    ],
)
def test_tense_change(sentence, tense, expected):
    assert rewrite_sentence(sentence, tense=tense).sentence == expected


def test_conflicting_time_expression_is_removed():
    result = rewrite_sentence("Last night, the owl hooted.", tense=Tense.FUTURE_SIMPLE)
    assert (result.sentence, result.removed_time_expression) == ("The owl will hoot.", "Last night")


@pytest.mark.parametrize(
    ("sentence", "tense", "expected"),
    [
        ("We haven't eaten yet.", Tense.FUTURE_SIMPLE, "We won't eat."),
        ("Mia has just left.", Tense.FUTURE_SIMPLE, "Mia will leave."),
        ("Ben usually skates.", Tense.PRESENT_CONTINUOUS, "Ben is skating."),
        ("They will land soon.", Tense.PAST_SIMPLE, "They landed."),
        ("We ate at 7 pm.", Tense.PRESENT_PERFECT, "We have eaten."),
        ("By next May we will have moved.", Tense.PAST_SIMPLE, "We moved."),
    ],
)
def test_time_word_that_no_longer_fits_is_dropped(sentence, tense, expected):
    assert rewrite_sentence(sentence, tense=tense).sentence == expected


def test_input_is_corrected_first():
    result = rewrite_sentence("She like plums.", form=Form.QUESTION)
    assert result.sentence == "Does she like plums?"
    assert [mistake.rule for mistake in result.mistakes] == [Rule.THIRD_PERSON_S]


@pytest.mark.parametrize(
    ("sentence", "target"),
    [
        ("I know the way.", {"tense": Tense.PRESENT_CONTINUOUS}),
        ("You must rest.", {"tense": Tense.PRESENT_PERFECT}),
        ("He never shouts.", {"form": Form.NEGATIVE}),
        ("She sings and dances.", {"form": Form.QUESTION}),
        ("She likes toys and drinks.", {"tense": Tense.PAST_SIMPLE}),
        ("She sings, doesn't she?", {"tense": Tense.PAST_SIMPLE}),
        ("Yes, we do.", {"form": Form.NEGATIVE}),
        ("We used to skate.", {"tense": Tense.FUTURE_SIMPLE}),
        ("We are going to bake.", {"tense": Tense.PRESENT_PERFECT}),
        ("We will land in ten minutes.", {"tense": Tense.PRESENT_PERFECT}),
        ("Ben was born in May.", {"tense": Tense.PRESENT_SIMPLE}),
        ("I have two uncles.", {"tense": Tense.PRESENT_CONTINUOUS}),
        ("Everyone sings.", {"form": Form.NEGATIVE}),
        ("I ran, so I am hot.", {"tense": Tense.PRESENT_PERFECT}),
        ("a big red apple", {"form": Form.NEGATIVE}),
    ],
)
def test_unsafe_rewrite_is_refused(sentence, target):
    assert rewrite_sentence(sentence, **target) is None
