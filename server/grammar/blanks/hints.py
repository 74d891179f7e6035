"""Answers a blank whose hint is a verb, as in "She ___ (go) to school"."""

from dataclasses import replace

from grammar.blanks.options import choose_option
from grammar.blanks.templates import Blank
from grammar.blanks.trials import Trial, Worksheet
from grammar.conjugation import NEGATIVE_CONTRACTIONS, conjugate_verb
from grammar.inflection import MODALS
from grammar.lexicon import Slot, Tag, get_slot_forms
from grammar.parsing.syntax import SKIPPED
from grammar.results import BlankAnswer, BlankReason
from grammar.rules.scopes import Scope
from grammar.rules.verb_forms import needs_passive
from grammar.tenses import Form, Person, Tense
from grammar.verb_plans import VerbPlan, build_verb_words
from grammar.words import function_words as words

_NON_FINITE_SLOTS = (Slot.BASE, Slot.PRESENT_PARTICIPLE, Slot.PAST_PARTICIPLE)
_AUXILIARY_FORMS = {
    "be": ("am", "is", "are", "was", "were"),
    "do": ("do", "does", "did"),
    "have": ("have", "has", "had"),
}


def create_placeholder(blank: Blank) -> str:
    """Return the hint in the Future Simple, which agrees with every subject."""
    return _conjugate_hint(blank, Person.HE, Tense.FUTURE_SIMPLE, is_passive=False)


def answer_hint(worksheet: Worksheet, index: int) -> BlankAnswer | None:
    blank = worksheet.template.blanks[index]
    trial = Trial(worksheet, index, create_placeholder(blank))
    scope = trial.scope
    if scope is None or scope.clause.subject is None or not _is_finite_position(trial, scope):
        return _choose_non_finite_form(worksheet, index) or _choose_auxiliary(worksheet, index)
    if scope.context.words[trial.indexes.stop] == "not":
        return _choose_auxiliary(worksheet, index)
    inference = trial.infer_tense(scope)
    tenses = [tense for tense in inference.tenses if _fits_gaps(blank, tense)]
    if not tenses:
        return None
    person, is_passive = scope.clause.subject.person, needs_passive(scope)
    if is_passive and (blank.subject or blank.adverb):
        return None
    is_hypothetical = scope.clause.connector == "if" and any(
        o.plan.modal == "would" for o in scope.others
    )
    if is_hypothetical and blank.verb == "be":
        # "If I were" takes the plural form with every subject.
        person = Person.THEY
    (text, tense), *alternatives = (
        (_conjugate_hint(blank, person, tense, is_passive=is_passive), tense) for tense in tenses
    )
    return BlankAnswer(
        text,
        inference.reason,
        tense,
        blank.verb,
        scope.subject_text,
        inference.trigger,
        tuple(alternatives),
    )


def _fits_gaps(blank: Blank, tense: Tense) -> bool:
    """Return False for a one-word tense in the two gaps of "I ___ never ___ (see) it"."""
    is_one_word = tense in {Tense.PRESENT_SIMPLE, Tense.PAST_SIMPLE}
    has_do_support = bool(blank.subject or blank.is_negative)
    return not (blank.has_auxiliary and is_one_word and not has_do_support)


def _choose_auxiliary(worksheet: Worksheet, index: int) -> BlankAnswer | None:
    """Answer "___ (do) he like it?", whose hint is only the auxiliary of its verb group."""
    blank = worksheet.template.blanks[index]
    if blank.subject or blank.adverb or blank.verb not in _AUXILIARY_FORMS:
        return None
    forms = _AUXILIARY_FORMS[blank.verb]
    if blank.is_negative:
        forms = tuple(NEGATIVE_CONTRACTIONS.get(form, f"{form} not") for form in forms)
    return choose_option(worksheet, index, forms)


def _is_finite_position(trial: Trial, scope: Scope) -> bool:
    """Return whether the placeholder is the whole verb chain of a well-formed clause."""
    clause = scope.clause
    is_own_chain = all(verb.position in trial.indexes for verb in clause.chain.verbs)
    has_subject_mistake = clause.subject and any(item.rule for item in clause.subject.findings)
    is_misparsed = clause.fault or clause.connector == SKIPPED or scope.subject_word in MODALS
    return (
        is_own_chain and len(clause.chain.verbs) == 2 and not (has_subject_mistake or is_misparsed)
    )


def _choose_non_finite_form(worksheet: Worksheet, index: int) -> BlankAnswer | None:
    blank = worksheet.template.blanks[index]
    forms = [get_slot_forms(blank.verb, slot)[0] for slot in _NON_FINITE_SLOTS]
    # Only the meaning decides between "boring" and "bored".
    if blank.subject or forms[1] in words.PARTICIPIAL_ADJECTIVES:
        return None
    negation = "not" if blank.is_negative else ""
    candidates = [f"{negation} {blank.adverb} {form}" for form in (*forms, f"to {blank.verb}")]
    if blank.is_negative:
        candidates.append(f"do not {blank.verb}")
    fillers = dict.fromkeys(" ".join(f"{text} {blank.particle}".split()) for text in candidates)
    trials = [Trial(worksheet, index, filler) for filler in fillers]
    fitting = [trial for trial in trials if not trial.has_local_finding and _is_verbal(trial)]
    in_chain = [trial for trial in fitting if trial.scope]
    if in_chain:
        best = min(in_chain, key=_has_wrong_voice)
        return _describe_chain_answer(best, blank.verb)
    if not fitting or not (governor := _find_governor(fitting[0])):
        return None
    alternatives = tuple((trial.filler, None) for trial in fitting[1:])
    return BlankAnswer(
        fitting[0].filler, BlankReason.AFTER_WORD, None, blank.verb, "", governor, alternatives
    )


def _has_wrong_voice(trial: Trial) -> bool:
    return trial.scope is not None and trial.scope.plan.is_passive != needs_passive(trial.scope)


def _describe_chain_answer(trial: Trial, verb: str) -> BlankAnswer | None:
    if trial.scope is None:
        return None
    clause = trial.scope.clause
    auxiliaries = [item for item in clause.chain.verbs if item.position < trial.indexes.start]
    if auxiliaries:
        subject, trigger = trial.scope.subject_text, auxiliaries[-1].full_word
        return BlankAnswer(
            trial.filler, BlankReason.AFTER_WORD, trial.tense, verb, subject, trigger
        )
    return None if clause.subject else BlankAnswer(trial.filler, BlankReason.IMPERATIVE, verb=verb)


def _is_verbal(trial: Trial) -> bool:
    """Return whether the filler was parsed as a verb, rather than as a noun or an adjective."""
    start = trial.indexes.start
    is_in_tail = any(
        (scope.clause.tail.non_finite_start or scope.clause.end) <= start < scope.clause.end
        for scope in trial.scopes
    )
    return trial.scope is not None or is_in_tail or trial.filler.endswith("ing")


def _find_governor(trial: Trial) -> str:
    """Return the verb or preposition that decides the filler's form, or an empty string."""
    if Tag.NUMBER in trial.context.tokens[trial.indexes.start - 1].tags:
        return ""
    for token in reversed(trial.context.tokens[: trial.indexes.start]):
        if token.word in words.PREPOSITIONS or token.entry.is_mainly_verb:
            return token.word
        is_object = token.word in {"you", "it", *words.SUBJECT_CASE} or Tag.NAME in token.tags
        if not is_object and token.word not in words.MEDIAL_ADVERBS | {"not"}:
            return token.word if token.verbs else ""
    return ""


def _conjugate_hint(blank: Blank, person: Person, tense: Tense, *, is_passive: bool) -> str:
    if is_passive:
        plan = replace(VerbPlan(blank.verb, tense.time).with_tense(tense), is_passive=True)
        operator, *rest = build_verb_words(plan, person)
        text = " ".join([operator, *(["not"] if blank.is_negative else []), *rest])
    elif blank.subject:
        adverb = "not" if blank.is_negative else blank.adverb
        question = conjugate_verb(blank.subject, person, blank.verb, tense, Form.QUESTION, adverb)
        text = question.verb_groups[0]
    else:
        form = Form.NEGATIVE if blank.is_negative else Form.STATEMENT
        text = conjugate_verb("", person, blank.verb, tense, form, blank.adverb).verb_groups[0]
    return f"{text} {blank.particle}".strip()
