"""A reply answers the question that was asked, and adds nothing that a teacher would reject."""

import pytest


@pytest.mark.parametrize(
    ("question", "note_id"),
    [
        ('is it "if it will snow" or "if it snows"', "first-conditional"),
        ("when he will come or when he comes", "time-clauses"),
        ("she has less toys or fewer toys", "fewer-less"),
        ("passive voice of The dog chased the ball", "passive"),
        ("She is ___ oldest girl. (a/an)", "superlatives"),
    ],
)
def test_question_gets_the_note_on_its_topic(ask, question, note_id):
    assert ask(question).source_id == f"note:{note_id}"


def test_undecided_choice_between_sentences_is_unknown(ask):
    assert ask('"She suggested me to go" or "She suggested going"').kind == "unknown"


def test_agreement_example_invents_no_predicate(ask):
    assert ask("does or do with everyone").answer.endswith("Everyone **does** …")


def test_look_allows_the_perfect_only_for_a_visible_result(ask):
    assert "has cried" not in ask("Look! The baby ___ (cry).").answer
    assert "has broken" in ask("Look! Tom ___ (break) the vase.").answer


def test_several_verbs_each_get_their_spelling_rule(ask):
    answer = ask("swim 同 run 加 ing 點解要 double").answer
    assert "**重複 m**" in answer
    assert "**重複 n**" in answer


def test_ungradable_adjective_gets_no_comparative(ask):
    assert "deader" not in ask("comparative of dead").answer


def test_yet_allows_only_the_perfect(ask):
    assert "did not finish" not in ask("We ___ (not finish) the poster yet.").answer
