import pytest

from grammar.blanks import fill_blanks
from grammar.results import BlankReason
from grammar.tenses import Tense


@pytest.mark.parametrize(
    ("text", "expected", "trigger"),
    [
        ("Mia ___ (lose) a tooth last week.", "lost", "last week"),
        ("Ben ___ (not / eat) beef every day.", "does not eat", "every day"),
        ("Listen! The birds ___ (sing).", "are singing", "Listen"),
        ("We ___ (know) him since 2021.", "have known", "since 2021"),
        ("By next May, I ___ (save) enough.", "will have saved", "By next May"),
        ("This time tomorrow we ___ (sail).", "will be sailing", "This time tomorrow"),
        ("What ___ you ___ (buy) yesterday?", "did you buy", "yesterday"),
        ("He ___ the bus an hour ago. (miss)", "missed", "an hour ago"),
        ("The vase ___ (break) by the cat yesterday.", "was broken", "yesterday"),
        ("Dad ___ (cook) when the lights went out.", "was cooking", "went"),
        ("If it ___ (snow), we will ski.", "snows", "if"),
        ("___ (Hop / sleep) well last night?", "did Hop sleep", "last night"),
        ("Ten years from now, I ___ (drive).", "will drive", "Ten years from now"),
        ("Mia can ___ (skate).", "skate", "can"),
        ("Has the cat ___ (eat) its fish?", "eaten", "has"),
        ("The vase was ___ (break) by the cat.", "broken", "was"),
        ("We want ___ (buy) a kite.", "to buy", "want"),
        ("I enjoy ___ (run).", "running", "enjoy"),
    ],
)
def test_context_fixes_the_answer(text, expected, trigger):
    result = fill_blanks(text)
    assert (result.answers[0].text, result.answers[0].trigger) == (expected, trigger)
    assert result.is_certain


def test_missing_context_is_reported_with_alternatives():
    result = fill_blanks("Ben ___ (ride) a bike.")
    assert not result.is_certain
    assert ("rode", Tense.PAST_SIMPLE) in result.answers[0].alternatives


def test_requested_tense_overrides_inference():
    result = fill_blanks("Ben ___ (ride) a bike.", tense=Tense.PAST_PERFECT)
    assert (result.sentence, result.is_certain) == ("Ben had ridden a bike.", True)


def test_one_answer_is_the_context_for_the_next():
    result = fill_blanks("If it ___ (rain) tomorrow, we ___ (stay) inside.")
    assert result.sentence == "If it rains tomorrow, we will stay inside."


def test_answer_that_builds_on_a_guess_is_ambiguous():
    result = fill_blanks("While I ___ (walk) home, I ___ (see) a frog.")
    assert {answer.reason for answer in result.answers} == {BlankReason.AMBIGUOUS}


@pytest.mark.parametrize(
    ("text", "options", "expected"),
    [
        ("___ your cousins like durian?", ["do", "does"], "Do your cousins like durian?"),
        ("Mia (walk / walks / walking) home every day.", [], "Mia walks home every day."),
        ("There is/are two ferries.", [], "There are two ferries."),
        ("I have been ill ___ Monday.", ["for", "since"], "I have been ill since Monday."),
    ],
)
def test_option_is_chosen(text, options, expected):
    result = fill_blanks(text, options=options)
    assert (result.sentence, result.is_certain) == (expected, True)


def test_two_grammatical_options_are_ambiguous():
    assert not fill_blanks("They ___ hungry.", options=["are", "were"]).is_certain


@pytest.mark.parametrize(
    "text",
    [
        "I have two ___ (book).",
        "He is ___ (tall).",
        "I am ___ (bore).",
        "She ___ home.",
        "No blank.",
    ],
)
def test_blank_without_a_justified_answer_is_refused(text):
    assert fill_blanks(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("___ (do) Mia eat beef?", "Does Mia eat beef?"),
        ("___ (be) they late yesterday?", "Were they late yesterday?"),
        ("Ben ___ (be) skating now.", "Ben is skating now."),
        ("She ___ (do) not sing.", "She does not sing."),
    ],
)
def test_hint_can_be_only_the_auxiliary(text, expected):
    assert fill_blanks(text).sentence == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("___ they (like) durian?", "Do they like durian?"),
        ("Where ___ Ben (swim) last week?", "Where did Ben swim last week?"),
    ],
)
def test_gap_before_the_subject_takes_the_auxiliary(text, expected):
    assert fill_blanks(text).sentence == expected


def test_two_gaps_rule_out_a_one_word_tense():
    answer = fill_blanks("We ___ never ___ (ride) a camel.").answers[0]
    assert (answer.text, answer.alternatives) == ("have never ridden", ())


def test_never_with_an_experience_is_perfect():
    assert fill_blanks("She ___ (never / meet) him.").answers[0].text == "has never met"


def test_exception_to_a_habit_is_continuous():
    result = fill_blanks("Mia usually walks, but today she ___ (ride) a bike.")
    assert (result.answers[0].text, result.is_certain) == ("is riding", True)
