import pytest

from grammar.checking import check_sentence
from grammar.results import Check, Mistake, Rule, Verdict

CORRECTIONS = [
    (
        Rule.THIRD_PERSON_S,
        "The girl with two dogs jog daily.",
        "The girl with two dogs jogs daily.",
    ),
    (Rule.THIRD_PERSON_S, "He sits down and eat a bun.", "He sits down and eats a bun."),
    (Rule.NO_THIRD_PERSON_S, "Peter and Mia sings well.", "Peter and Mia sing well."),
    (Rule.AUXILIARY_AGREEMENT, "There is five ducks.", "There are five ducks."),
    (Rule.AUXILIARY_AGREEMENT, "What was you doing?", "What were you doing?"),
    (Rule.PAST_TIME, "Last week he visit us.", "Last week he visited us."),
    (Rule.PAST_SEQUENCE, "We sat down and drink some tea.", "We sat down and drank some tea."),
    (Rule.FINISHED_TIME, "We have been to Macau last year.", "We went to Macau last year."),
    (Rule.FUTURE_TIME, "Tomorrow we baked a pie.", "Tomorrow we will bake a pie."),
    (Rule.HAPPENING_NOW, "Look! The kite falls.", "Look! The kite is falling."),
    (Rule.PERFECT_WITH_SINCE, "We own it since May.", "We have owned it since May."),
    (Rule.FOR_WITH_DURATION, "I have waited since two hours.", "I have waited for two hours."),
    (Rule.PRESENT_IN_TIME_CLAUSE, "If he will ask, I will go.", "If he asks, I will go."),
    (Rule.STATIVE_VERB, "She is wanting a kite.", "She wants a kite."),
    (Rule.IRREGULAR_FORM, "Ben singed a song.", "Ben sang a song."),
    (Rule.SPELLING, "Mia droped her fork.", "Mia dropped her fork."),
    (Rule.BASE_AFTER_DO, "We didn't saw the moon.", "We didn't see the moon."),
    (Rule.BASE_AFTER_MODAL, "You must to rest.", "You must rest."),
    (Rule.BASE_AFTER_TO, "We hope to won.", "We hope to win."),
    (Rule.PARTICIPLE_AFTER_HAVE, "Has Ben took it?", "Has Ben taken it?"),
    (Rule.ING_AFTER_BE, "It is snow now.", "It is snowing now."),
    (Rule.PARTICIPLE_IN_PASSIVE, "It was wrote by Mia.", "It was written by Mia."),
    (Rule.ING_AFTER_WORD, "We enjoy to skate.", "We enjoy skating."),
    (Rule.MISSING_TO, "They want go home.", "They want to go home."),
    (Rule.MISSING_BE, "My aunt wearing glasses.", "My aunt is wearing glasses."),
    (Rule.MISSING_BE, "The soup very salty.", "The soup is very salty."),
    (Rule.MISSING_BE, "I born in Macau.", "I was born in Macau."),
    (Rule.MISSING_HAVE, "We never seen a whale.", "We have never seen a whale."),
    (Rule.MISSING_DO, "Where Ben found it?", "Where did Ben find it?"),
    (Rule.EXTRA_BE, "The fire was happened at night.", "The fire happened at night."),
    (Rule.WRONG_AUXILIARY, "Are you like noodles?", "Do you like noodles?"),
    (Rule.WRONG_AUXILIARY, "Does he thirsty?", "Is he thirsty?"),
    (Rule.NEGATION, "She no want soup.", "She does not want soup."),
    (Rule.QUESTION_ORDER, "Why the baby is crying?", "Why is the baby crying?"),
    (Rule.THERE_BE, "There have many people here.", "There are many people here."),
    (Rule.MISSING_PREPOSITION, "We listen the radio.", "We listen to the radio."),
    (Rule.MISSING_ARTICLE, "My aunt is nurse.", "My aunt is a nurse."),
    (Rule.DEFINITE_ARTICLE, "Ben is oldest boy here.", "Ben is the oldest boy here."),
    (Rule.EXTRA_PREPOSITION, "We went to fishing.", "We went fishing."),
    (Rule.TURN_ON_OR_OFF, "Dad closed the radio.", "Dad turned off the radio."),
    (Rule.UNCOUNTABLE_NOUN, "Mum gave me an advice.", "Mum gave me advice."),
    (Rule.ARTICLE_SOUND, "We waited for a hour.", "We waited for an hour."),
    (Rule.PLURAL_NOUN, "I drew six puppy.", "I drew six puppies."),
    (Rule.SINGULAR_NOUN, "I swim every days.", "I swim every day."),
    (Rule.IRREGULAR_PLURAL, "My foots are cold.", "My feet are cold."),
    (Rule.SUBJECT_PRONOUN, "Him is my cousin.", "He is my cousin."),
    (Rule.OBJECT_PRONOUN, "I played with they.", "I played with them."),
    (Rule.DOUBLE_COMPARATIVE, "Ben is more taller than me.", "Ben is taller than me."),
    (Rule.VERY_BEFORE_VERB, "We very love pandas.", "We really love pandas."),
    (Rule.DOUBLE_CONJUNCTION, "Although I ran, but I lost.", "Although I ran, I lost."),
]


@pytest.mark.parametrize(("rule", "sentence", "expected"), CORRECTIONS)
def test_mistake_is_corrected(rule, sentence, expected):
    result = check_sentence(sentence)
    assert (result.verdict, result.corrected) == (Verdict.INCORRECT, expected)
    assert [mistake.rule for mistake in result.mistakes] == [rule]
    assert result.is_correction_verified


def test_every_rule_has_a_correction_case():
    assert {rule for rule, _, _ in CORRECTIONS} == set(Rule)


def test_mistake_names_the_words_and_the_time_expression():
    assert check_sentence("My uncle fly to Seoul two days ago.").mistakes == (
        Mistake(Rule.PAST_TIME, "fly", "flew", "My uncle", "fly", "two days ago"),
    )


def test_several_mistakes_are_corrected_together():
    assert check_sentence("he want eat a orange").corrected == "he wants to eat an orange"


def test_correction_is_unverified_when_a_doubt_remains():
    result = check_sentence("He play the drums good.")
    assert (result.verdict, result.is_correction_verified) == (Verdict.INCORRECT, False)


@pytest.mark.parametrize(
    "sentence",
    [
        "One of the twins has a cold.",
        "My family are at the beach.",
        "Fish and chips is my favourite meal.",
        "If I were a fish, I would swim all day.",
        "We watched the ferry leave.",
        "Dad made us tidy the room.",
        "I don't know when she will arrive.",
        "The ferry leaves at noon tomorrow.",
        "I am tired because I slept late last night.",
        "We played hide and seek.",
        "peter has gotten a new bike",
        "Don't touch the oven!",
    ],
)
def test_correct_sentence_is_confirmed(sentence):
    assert check_sentence(sentence).verdict is Verdict.CORRECT


@pytest.mark.parametrize(
    "sentence",
    [
        "The nurse suggested that he rest.",
        "What we do is play chess.",
        "We cancelled the picnic tomorrow.",
        "I will never forget last Christmas.",
        "He sat on the sofa, reading a comic.",
        "The puppy was looked after by Ben.",
        "She is a five year old girl.",
        "The boy told us don't worry.",
    ],
)
def test_construction_outside_the_grammar_is_not_corrected(sentence):
    assert check_sentence(sentence).verdict is not Verdict.INCORRECT


@pytest.mark.parametrize(
    "sentence",
    [
        "I like aples.",
        "We go to park.",
        "I don't have no pencil.",
        "I go always to the pool.",
        "I am boring.",
        "By next June, we had moved.",
        "Last Sunday we went hiking. We see a snake.",
        "Is the dog bark at night?",
        "the blue of and",
        "I like 芒果.",
        "",
    ],
)
def test_unverifiable_sentence_is_unsure(sentence):
    assert check_sentence(sentence).verdict is Verdict.UNSURE


def test_checks_list_the_time_expression_only_when_there_is_one():
    assert check_sentence("Mia hums.").checks == (Check.AGREEMENT, Check.VERB_FORM)
    assert Check.TIME_EXPRESSION in check_sentence("Mia hummed last night.").checks
