"""Each test covers one kind of mistake, or the right sentences that resemble it."""

import pytest

from grammar.checking import check_sentence
from grammar.results import Rule, Verdict


def assert_corrected(sentence, expected):
    result = check_sentence(sentence)
    assert (result.corrected, result.is_correction_verified) == (expected, True)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("A lot of ducks swims here.", "A lot of ducks swim here."),
        ("All of them is hungry.", "All of them are hungry."),
        ("Flowers needs water.", "Flowers need water."),
        ("The Wongs owns a boat.", "The Wongs own a boat."),
        ("Mia or Ben feed the fish.", "Mia or Ben feeds the fish."),
        ("Aunt June live nearby.", "Aunt June lives nearby."),
        ("The twins giggles.", "The twins giggle."),
        ("Today, Mia want soup.", "Today, Mia wants soup."),
        ("They is close to the pier.", "They are close to the pier."),
    ],
)
def test_agreement_follows_the_real_subject(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [("No, she don't.", "No, she doesn't."), ("No, we hasn't.", "No, we haven't.")],
)
def test_short_answer_keeps_only_its_auxiliary(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Do they can skate?", "Can they skate?"),
        ("We will are late.", "We will be late."),
        ("She is must rest.", "She must rest."),
        ("Does it is cold?", "Is it cold?"),
    ],
)
def test_second_finite_verb_replaces_the_auxiliary(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("They don't allowed to dive.", "They aren't allowed to dive."),
        ("What does Ben eating?", "What is Ben eating?"),
        ("Did she ever been to Macau?", "Has she ever been to Macau?"),
    ],
)
def test_do_is_replaced_when_the_verb_needs_another_auxiliary(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("The rubbish will be collect.", "The rubbish will be collected."),
        ("We are scare.", "We are scared."),
        ("The soup is boil.", "The soup is boiling."),
        ("The puppy is bark.", "The puppy is barking."),
        ("Ben's feed the cat.", "Ben is feeding the cat."),
        ("My kite stolen yesterday.", "My kite was stolen yesterday."),
        ("She was fell over.", "She fell over."),
        ("We were danced at the party.", "We danced at the party."),
    ],
)
def test_be_with_a_base_form_gets_the_likely_voice(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("We know her for six years.", "We have known her for six years."),
        ("She worked here since May.", "She has worked here since May."),
        ("By noon we will reached the top.", "By noon we will have reached the top."),
        ("When we arrived, the ferry has left.", "When we arrived, the ferry had left."),
    ],
)
def test_tense_follows_the_time_span(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("She open the box and found a ring.", "She opened the box and found a ring."),
        ("Ben tripped and hurts his arm.", "Ben tripped and hurt his arm."),
    ],
)
def test_steps_of_one_story_share_a_tense(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("They are teacher.", "They are teachers."),
        ("He is my best friends.", "He is my best friend."),
        ("Those is my pencil.", "Those are my pencils."),
    ],
)
def test_noun_after_be_matches_the_subject(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Come to here.", "Come here."),
        ("In last week we sailed.", "Last week we sailed."),
        ("They discussed about the trip.", "They discussed the trip."),
    ],
)
def test_extra_preposition_is_removed(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("Before go to bed, I read.", "Before going to bed, I read."),
        ("Does it snows a lot?", "Does it snow a lot?"),
        ("My uncle can bakes bread.", "My uncle can bake bread."),
        ("Let's singing.", "Let's sing."),
        ("We are going to visiting Macau.", "We are going to visit Macau."),
    ],
)
def test_verb_after_another_word_gets_its_form(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("My aunt has a curly hair.", "My aunt has curly hair."),
        ("Is he opening the TV?", "Is he turning on the TV?"),
        ("Mia swims more faster.", "Mia swims faster."),
        ("My kite is more better.", "My kite is better."),
    ],
)
def test_word_choice_is_corrected(sentence, expected):
    assert_corrected(sentence, expected)


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("They swim well, isn't it?", "They swim well, don't they?"),
        ("He hasn't left, is he?", "He hasn't left, has he?"),
    ],
)
def test_question_tag_repeats_the_operator(sentence, expected):
    assert_corrected(sentence, expected)


def test_past_perfect_correction_cites_the_other_clause():
    mistake = check_sentence("When we arrived, the ferry has left.").mistakes[0]
    assert (mistake.rule, mistake.trigger) == (Rule.PAST_SEQUENCE, "arrived")


@pytest.mark.parametrize(
    "sentence",
    [
        "The smell of onions and garlic is strong.",
        "Maria is my cousin.",
        "Canadians like hockey.",
        "Ben can skate, can't he?",
        "We go to skating lessons.",
        "She has a white hair on her sleeve.",
        "What did you sit on yesterday?",
        "We have an art lesson and a music lesson.",
        "You are my best friends.",
        "Our school was founded in 1960.",
        "Why don't you be the captain?",
        "Whose Grandpa is he?",
        "After washing my face, I get dressed.",
        "Mia is practicing the violin.",
    ],
)
def test_right_sentence_that_resembles_a_mistake_is_confirmed(sentence):
    assert check_sentence(sentence).verdict is Verdict.CORRECT


@pytest.mark.parametrize(
    "sentence",
    [
        "All we do is laugh.",
        "Socks is my kitten.",
        "The dog ran home, its tail wagging.",
        "After we baked all those buns.",
        "Off we go.",
        "Mia was born in 2018 and she plays chess.",
        "We moved last year, so I take the bus.",
        "I play the flute and won a medal.",
    ],
)
def test_unusual_right_sentence_is_not_corrected(sentence):
    assert check_sentence(sentence).verdict is not Verdict.INCORRECT


@pytest.mark.parametrize(
    "sentence",
    [
        "We arrived to the pier.",
        "She is afraid from spiders.",
        "Grandpa eats medicine.",
        "The story is very excited.",
        "Ben is the most fastest runner.",
        "Ben is the fastest than me.",
        "We have any eggs.",
        "We spent a day to paint it.",
        "I want a two apples.",
        "Most of children like it.",
        "We leave on six o'clock.",
        "The vase broke by Ben.",
        "Mia is tall, is it?",
        "The girl sat by the window is Mia.",
        "That night we are very tired.",
    ],
)
def test_likely_mistake_is_not_approved(sentence):
    assert check_sentence(sentence).verdict is Verdict.UNSURE
