import pytest

from grammar.inflection import SpellingRule
from packs.building.messages import load_templates
from packs.building.mistakes import build_mistakes
from packs.tests.support import create_question

GOES = ("He [goes] home.", "He", "he", "go", "presentSimple")
WENT = ("I [went] home.", "I", "I", "go", "pastSimple")
STUDIED = ("Amy [studied].", "Amy", "he", "study", "pastSimple")
HAS_EATEN = ("Ben [has eaten].", "Ben", "he", "eat", "presentPerfect")
ARE_RUNNING = ("The dogs [are running].", "The dogs", "they", "run", "presentContinuous")
WILL_SWIM = ("We [will swim].", "We", "we", "swim", "futureSimple")
DIDNT_GO = ("I [didn't go].", "I", "I", "go", "pastSimple", {"form": "negative"})
HAS_NOT_LEFT = ("He [has not left].", "He", "he", "leave", "presentPerfect", {"form": "negative"})
DID_YOU_GO = ("Where [did you go]?", "you", "you", "go", "pastSimple", {"form": "question"})
WILL_YOU = ("[Will you be going]?", "you", "you", "go", "futureContinuous", {"form": "question"})
WILL_HAVE_LEFT = ("He [will have left].", "He", "he", "leave", "futurePerfect")
IS_MIA = ("[Is Mia singing]?", "Mia", "he", "sing", "presentContinuous", {"form": "question"})


def get_mistakes(case, **fields):
    return build_mistakes(create_question(*case[:5], **dict(*case[5:]), **fields))


@pytest.mark.parametrize(
    ("case", "response", "expected_kind", "expected_message"),
    [
        (GOES, "go", "agreement", "With “he”, use “goes”, not “go”."),
        (GOES, "gos", "spelling", "“Go” needs “es” at the end: “goes”."),
        (GOES, "is go", "wrongAuxiliary", "We don't need “is” here."),
        (WENT, "go", "unmarkedPast", "This is about the past, so “go” becomes “went”."),
        (WENT, "goed", "regularizedIrregular", "“Go” is special: go, went, gone."),
        (STUDIED, "studyed", "spelling", "Change the y at the end of “study” to “ied”"),
        (HAS_EATEN, "has eated", "regularizedIrregular", "“Eat” is special: eat, ate, eaten."),
        (HAS_EATEN, "has ate", "wrongVerbForm", "After “has”, use “eaten”."),
        (HAS_EATEN, "have eaten", "agreement", "“Ben” is like he, she or it, so use “has”"),
        (ARE_RUNNING, "is running", "agreement", "Think of “The dogs” as “they”, so use"),
        (ARE_RUNNING, "running", "missingAuxiliary", "Don't leave out “are”."),
        (ARE_RUNNING, "are runing", "spelling", "Double the last letter of “run”"),
        (WILL_SWIM, "will swimming", "wrongVerbForm", "After “will”, the verb does not change"),
        (DIDNT_GO, "didn't went", "doubleMarking", "“Didn't” already shows the past"),
        (DIDNT_GO, "did not went", "doubleMarking", "“Didn't” already shows the past"),
        (DIDNT_GO, "didnt go", "spelling", "“Didn't” needs the little mark"),
        (DIDNT_GO, "went", "negation", "This sentence needs “not”: “didn't go”."),
        (DIDNT_GO, "don't go", "unmarkedPast", "This is about the past, so “don't” becomes"),
        (HAS_NOT_LEFT, "haven't left", "agreement", "With “he”, use “has not”, not “haven't”."),
        (HAS_NOT_LEFT, "hasnt left", "spelling", "“Hasn't” needs the little mark"),
        (DID_YOU_GO, "you went", "missingAuxiliary", "Don't leave out “did”."),
        (IS_MIA, "mia is singing", "wordOrder", "In this question, “is” comes before “Mia”."),
        (IS_MIA, "is singing", "wordOrder", "Put “Mia” after “is”"),
    ],
)
def test_explains_a_typed_error(case, response, expected_kind, expected_message):
    feedback = get_mistakes(case)[response]
    assert feedback.kind == expected_kind
    assert feedback.message_en.startswith(expected_message)


@pytest.mark.parametrize(
    ("case", "response", "expected_kind", "expected_message"),
    [
        (WILL_HAVE_LEFT, "will has left", "wrongVerbForm", "After “will”, use “have”, not “has”."),
        (WILL_HAVE_LEFT, "will be left", "wrongAuxiliary", "After “will”, use “have”, not “be”."),
        (WILL_SWIM, "will to swim", "wrongVerbForm", "We don't need “to” here."),
        (DIDNT_GO, "wasn't go", "wrongAuxiliary", "Use “didn't” here, not “wasn't”."),
        (
            WILL_YOU,
            "will be you going",
            "wordOrder",
            "In this question, “you” goes straight after “will”.",
        ),
    ],
)
def test_explains_a_distractor(case, response, expected_kind, expected_message):
    feedback = get_mistakes(case, distractors=[response])[response]
    assert (feedback.kind, feedback.message_en) == (expected_kind, expected_message)


def test_explains_in_chinese():
    assert get_mistakes(WENT)["goed"].message_zh == "go 是不規則動詞：go、went、gone。"


def test_names_both_faults_of_a_distractor():
    feedback = get_mistakes(HAS_EATEN, distractors=["have eated"])["have eated"]
    assert feedback.message_en.endswith("not “have”. “Eat” is special: eat, ate, eaten.")


def test_cites_the_instruction_for_a_tense_that_it_did_not_offer():
    assert get_mistakes(HAS_EATEN)["had eaten"].message_en == (
        "You used the Past Perfect. This question needs the Present Perfect."
    )


@pytest.mark.parametrize(
    "fields", [{"contrast": "pastSimple"}, {"type": "choice", "distractors": ["ate"]}]
)
def test_cites_the_context_for_a_tense_that_was_offered(fields):
    assert get_mistakes(HAS_EATEN, **fields)["ate"].message_en == (
        "The Past Simple does not fit here. It happens every day."
    )


def test_reads_an_ambiguous_form_as_the_offered_tense():
    case = ("I [have put] it away.", "I", "I", "put", "presentPerfect")
    assert "The Past Simple" in get_mistakes(case, contrast="pastSimple")["put"].message_en


def test_does_not_call_a_regular_meaning_irregular():
    mistakes = get_mistakes(("He [lied] to us.", "He", "he", "lie", "pastSimple"))
    assert all("special" not in feedback.message_en for feedback in mistakes.values())


def test_does_not_compare_there_with_a_pronoun():
    mistakes = get_mistakes(("There [are] two cats.", "There", "they", "be", "presentSimple"))
    assert mistakes["is"].message_en == "Here we need “are”, not “is”."


def test_omits_a_predicted_error_that_is_accepted():
    assert "learned" not in get_mistakes(("I [learnt] it.", "I", "I", "learn", "pastSimple"))


def test_a_choice_has_only_its_distractors():
    assert list(get_mistakes(GOES, type="choice", distractors=["Go", "going"])) == ["go", "going"]


def test_every_spelling_rule_has_a_message():
    assert set(SpellingRule) <= set(load_templates())
