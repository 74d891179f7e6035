"""The grammatical meaning of a verb chain, and the words that express a given meaning."""

from dataclasses import dataclass, replace
from itertools import pairwise

from grammar.conjugation import NEGATIVE_CONTRACTIONS, get_finite_forms
from grammar.inflection import MODALS
from grammar.lexicon import Slot, Tag, get_slot_forms
from grammar.parsing.chains import AUXILIARIES, is_passive
from grammar.parsing.context import Context
from grammar.parsing.syntax import Clause, Finding, Role, Sentence
from grammar.tenses import Person, Tense, Time, get_tense
from grammar.time_expressions import Cue, find_clause_expressions
from grammar.words.function_words import ADVERBS_BEFORE_NEGATION, FREQUENCY_ADVERBS
from grammar.words.time_words import DEICTIC_DAYS
from grammar.words.verb_classes import PUNCTUAL_VERBS


@dataclass(frozen=True)
class VerbPlan:
    """`modal` is any modal other than the "will" of a future tense.

    `is_elliptical` marks an auxiliary whose main verb is left out: "No, he doesn't".
    """

    verb: str
    time: Time
    is_perfect: bool = False
    is_continuous: bool = False
    is_passive: bool = False
    modal: str = ""
    is_negative: bool = False
    is_inverted: bool = False
    is_elliptical: bool = False

    @property
    def tense(self) -> Tense:
        return get_tense(self.time, is_perfect=self.is_perfect, is_continuous=self.is_continuous)

    def with_tense(self, tense: Tense) -> "VerbPlan":
        return replace(
            self, time=tense.time, is_perfect=tense.is_perfect, is_continuous=tense.is_continuous
        )


def read_plan(context: Context, sentence: Sentence, clause: Clause) -> VerbPlan:
    """Return what the clause's verb chain expresses as written."""
    verbs = clause.chain.verbs
    first = next((verb for verb in verbs if verb.base in MODALS), verbs[0])
    is_future = first.base in {"will", "shall"}
    time = Time.FUTURE if is_future else Time.PRESENT
    if first.has_slot(Slot.PAST) and (
        not first.has_slot(Slot.BASE) or _is_past_in_context(context, sentence, clause)
    ):
        time = Time.PAST
    has_complement = clause.end > clause.chain.end or clause.is_wh_question
    return VerbPlan(
        verb=clause.verb,
        time=time,
        is_perfect=any(verb.base == "have" for verb in verbs[:-1]),
        is_continuous=any(
            auxiliary.base == "be" and verb.has_slot(Slot.PRESENT_PARTICIPLE)
            for auxiliary, verb in pairwise(verbs)
        ),
        is_passive=is_passive(clause.chain),
        modal=first.base if first.base in MODALS and not is_future else "",
        is_negative=clause.chain.negation is not None,
        is_inverted=clause.is_inverted,
        is_elliptical=len(verbs) == 1 and first.base in AUXILIARIES and not has_complement,
    )


def build_verb_words(plan: VerbPlan, person: Person | None) -> list[str]:
    """Return the auxiliaries and the main verb. `person` is None for an imperative."""
    links = []
    if plan.modal or plan.time is Time.FUTURE:
        links.append((plan.modal or "will", Slot.BASE))
    if plan.is_perfect:
        links.append(("have", Slot.PAST_PARTICIPLE))
    if plan.is_continuous:
        links.append(("be", Slot.PRESENT_PARTICIPLE))
    if plan.is_passive:
        links.append(("be", Slot.PAST_PARTICIPLE))
    needs_operator = (plan.is_negative or plan.is_inverted) and not plan.is_elliptical
    if needs_operator and not links and (plan.verb != "be" or person is None):
        links.append(("do", Slot.BASE))
    bases = [base for base, _ in links] + [plan.verb]
    is_uninflected = bases[0] in MODALS or person is None
    first = (
        bases[0]
        if is_uninflected
        else get_finite_forms(bases[0], person or Person.YOU, plan.time)[0]
    )
    rest = [get_slot_forms(base, slot)[0] for (_, slot), base in zip(links, bases[1:], strict=True)]
    return [first, *rest]


def render_plan(context: Context, clause: Clause, plan: VerbPlan) -> Finding:
    """Return the edit that rewrites the clause's subject and verb chain according to `plan`."""
    chain, subject = clause.chain, clause.subject
    verbs = build_verb_words(plan, subject.person if subject else None)
    main = chain.verbs[-1]
    if main.word in _list_variants(plan, verbs):
        verbs[-1] = main.word
    if plan.verb == "lie" and {main.word, context.words[chain.end]} & {"lied", "to", "about"}:
        verbs[-1] = {"lay": "lied", "lain": "lied"}.get(verbs[-1], verbs[-1])
    subject_text = context.get_text(subject.start, subject.end) if subject else ""
    owns_subject = subject is not None and not clause.shares_subject
    start = min(chain.start, subject.start) if subject and owns_subject else chain.start
    subject_words = [_uncapitalize_subject(context, clause)] if owns_subject else []
    adverbs = [context.words[index] for index in chain.adverbs]
    end = chain.end
    if plan.verb == "be" and context.words[end] in FREQUENCY_ADVERBS | {"still", "already", "also"}:
        adverbs.append(context.words[end])
        end += 1
    if len(verbs) == 1 and plan.verb != "be" and not (plan.is_negative or plan.is_inverted):
        words = [*subject_words, *adverbs, *verbs]
    else:
        words = _arrange_words(context, clause, plan, subject_words, adverbs, verbs)
    return Finding(start, end, None, " ".join(words), verb=plan.verb, subject=subject_text)


def _list_variants(plan: VerbPlan, verbs: list[str]) -> tuple[str, ...]:
    """Return the spellings that are interchangeable with the main verb of `verbs`."""
    slots = [Slot.PAST] if len(verbs) == 1 else [Slot.PAST_PARTICIPLE, Slot.PRESENT_PARTICIPLE]
    variants = (get_slot_forms(plan.verb, slot) for slot in slots if plan.verb != "be")
    return next((forms for forms in variants if forms[0] == verbs[-1] != plan.verb), ())


def _arrange_words(
    context: Context,
    clause: Clause,
    plan: VerbPlan,
    subject: list[str],
    adverbs: list[str],
    verbs: list[str],
) -> list[str]:
    operator, *rest = verbs
    negation = ["not"] if plan.is_negative else []
    index = clause.chain.negation
    is_contracted = plan.is_inverted or (index is not None and context.is_clitic(index))
    if negation and is_contracted and operator in NEGATIVE_CONTRACTIONS:
        operator, negation = NEGATIVE_CONTRACTIONS[operator], []
    if plan.is_inverted:
        return [operator, *subject, *negation, *adverbs, *rest]
    if negation and operator == "can":
        operator, negation = "cannot", []
    precedes_negation = plan.is_negative and not ADVERBS_BEFORE_NEGATION.isdisjoint(adverbs)
    if precedes_negation or clause.subject is None:
        return [*subject, *adverbs, operator, *negation, *rest]
    return [*subject, operator, *negation, *adverbs, *rest]


def _uncapitalize_subject(context: Context, clause: Clause) -> str:
    """Return the subject as it is written in the middle of a sentence."""
    if clause.subject is None:
        return ""
    text = context.get_text(clause.subject.start, clause.subject.end)
    first = context.tokens[clause.subject.start]
    is_name = Tag.NAME in first.tags and (Tag.PLURAL not in first.tags or first.tags[Tag.NAME] == 0)
    is_name = is_name and first.word not in DEICTIC_DAYS
    if is_name or first.word == "i" or first.text[1:] != first.text[1:].lower():
        return text
    return text[0].lower() + text[1:]


def _is_past_in_context(context: Context, sentence: Sentence, clause: Clause) -> bool:
    """Decide the time of a verb such as "put" or "read", whose past equals its base form."""
    subject = clause.subject
    if subject is None:
        return False
    if subject.person is Person.HE and not subject.is_number_neutral:
        return True
    cues = find_clause_expressions(context, sentence, clause)
    # "I cut my finger" reports an event, unless something makes it a habit.
    is_event = clause.verb in PUNCTUAL_VERBS and clause.tail.first_object is not None
    if is_event and len(sentence.clauses) == 1 and not cues and subject.person is not Person.YOU:
        return True
    return Cue.FINISHED in cues or any(
        other.chain.verbs[0].has_slot(Slot.PAST)
        and not other.chain.verbs[0].has_slot(Slot.BASE)
        and other.role is not Role.RELATIVE
        and other.connector not in {"because", "since"}
        for other in sentence.clauses
    )
