"""Corrects a sentence, changes its tense and its form, and checks the result."""

from grammar.analysis import describe_clause
from grammar.checking import check_sentence
from grammar.inflection import inflect_verb
from grammar.lexicon import Slot, Tag
from grammar.parsing.context import MAX_STEP_COUNT, Context
from grammar.parsing.sentences import parse_sentences
from grammar.results import Rewrite, Verdict
from grammar.rewriting.drafts import Draft
from grammar.rewriting.form_changes import change_form
from grammar.rewriting.tense_changes import change_tense
from grammar.rules.scopes import Scope, list_scopes
from grammar.tenses import Form, Tense

MAX_CLAUSE_COUNT = 4
# A rewrite parses its sentence three times.
MAX_REWRITE_STEP_COUNT = MAX_STEP_COUNT // 3


def rewrite_sentence(
    text: str, *, form: Form | None = None, tense: Tense | None = None
) -> Rewrite | None:
    """Rewrite one sentence, after correcting it. Return None when no safe rewrite is known."""
    check = check_sentence(text)
    is_unrepaired = check.verdict is Verdict.INCORRECT and not check.is_correction_verified
    if is_unrepaired or not 1 <= len(check.verb_groups) <= MAX_CLAUSE_COUNT:
        return None
    scopes = _parse_rewritable_clauses(check.corrected or text)
    if not scopes:
        return None
    draft = Draft(scopes)
    if (tense and not change_tense(draft, tense)) or (form and not change_form(draft, form)):
        return None
    source = describe_clause(scopes[0])
    rewritten = draft.render_text(form or source.form)
    result = check_sentence(rewritten)
    if result.verdict is Verdict.INCORRECT or not result.verb_groups:
        return None
    removed_text = ", ".join(dict.fromkeys(expression.text for expression in draft.removed))
    return Rewrite(rewritten, source, result.verb_groups[0], removed_text, check.mistakes)


def _parse_rewritable_clauses(text: str) -> list[Scope]:
    """Return the clauses of a single, fully parsed sentence, the main one first, or else []."""
    context = Context(text)
    sentences = parse_sentences(context)
    is_plain = all(sentence.is_complete and not sentence.tag for sentence in sentences)
    is_single = sum(bool(sentence.clauses) for sentence in sentences) == 1
    if not (is_plain and is_single) or context.step_count > MAX_REWRITE_STEP_COUNT:
        return []
    scopes = list_scopes(context, sentences)
    is_unclear = any(scope.plan.is_elliptical or _ends_in_noun_or_verb(scope) for scope in scopes)
    is_past_habit = scopes[0].chain_text.lower() == "used" and scopes[0].tail_words[:1] == ["to"]
    return [] if is_unclear or is_past_habit else scopes


def _ends_in_noun_or_verb(scope: Scope) -> bool:
    """Recognise "She likes toys and drinks", which only its meaning can disambiguate."""
    conjunction, last = (scope.context.tokens[scope.clause.end - offset] for offset in (2, 1))
    is_third_person = any(Slot.THIRD_PERSON in reading.slots for reading in last.verbs)
    is_common_verb = last.entry.is_mainly_verb or any(
        inflect_verb(reading.base).is_irregular for reading in last.verbs
    )
    has_object = scope.clause.shares_subject or scope.clause.tail.first_object is not None
    is_ambiguous = is_third_person and is_common_verb and Tag.PLURAL in last.tags
    return conjunction.word == "and" and has_object and is_ambiguous
