from hypothesis import given, settings
from hypothesis import strategies as st

from grammar.analysis import find_verb_groups
from grammar.blanks import fill_blanks
from grammar.checking import check_sentence
from grammar.results import Verdict
from grammar.rewriting import rewrite_sentence
from grammar.tenses import Form, Tense
from grammar.words import split_words

VOCABULARY = split_words(
    """I he they there it Tom Will the a two my cat cats fish play plays played playing go went
    gone goed is are was be been has have had do didn't will can't not no to and but when if
    since because although who what that of in by very like yesterday tomorrow always ago 's , .
    ? ! " ___ (go) (not/be) (is/are) 2020 時態"""
)

WORD_SEQUENCES = st.lists(st.sampled_from(sorted(VOCABULARY)), max_size=12).map(" ".join)
TEXTS = st.one_of(WORD_SEQUENCES, st.text(max_size=300))
SEEDED = settings(derandomize=True, max_examples=200, deadline=None, database=None)


@SEEDED
@given(TEXTS)
def test_correction_accompanies_exactly_the_incorrect_verdict(text):
    result = check_sentence(text)
    is_incorrect = result.verdict is Verdict.INCORRECT
    assert (result.corrected is not None) == bool(result.mistakes) == is_incorrect


@SEEDED
@given(WORD_SEQUENCES)
def test_verified_correction_is_itself_correct(text):
    result = check_sentence(text)
    if result.is_correction_verified:
        assert check_sentence(result.corrected).verdict is Verdict.CORRECT


@SEEDED
@given(TEXTS)
def test_every_verb_group_has_text(text):
    assert all(group.text for group in find_verb_groups(text))


@SEEDED
@given(TEXTS, st.sampled_from([None, *Form]), st.sampled_from([None, *Tense]))
def test_rewrite_is_never_incorrect(text, form, tense):
    result = rewrite_sentence(text, form=form, tense=tense)
    assert result is None or check_sentence(result.sentence).verdict is not Verdict.INCORRECT


@SEEDED
@given(TEXTS, st.lists(TEXTS, max_size=3))
def test_filled_sentence_is_never_incorrect(text, options):
    result = fill_blanks(text, options=options)
    assert result is None or check_sentence(result.sentence).verdict is not Verdict.INCORRECT


def test_highly_ambiguous_text_stops_at_the_step_limit():
    assert check_sentence("fish " * 60).verdict is Verdict.UNSURE
