"""Conjugation of a verb in any tense and form, with every valid way of writing it."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from grammar.inflection import inflect_verb
from grammar.tenses import Form, Person, Tense, Time
from grammar.words import split_words
from grammar.words.function_words import ADVERBS_BEFORE_NEGATION
from grammar.words.irregular_verbs import AMERICAN_SPELLINGS

NEGATIVE_CONTRACTIONS = {
    "will": "won't",
    "shall": "shan't",
    "can": "can't",
    **{
        auxiliary: auxiliary + "n't"
        for auxiliary in split_words(
            "is are was were do does did have has had could should would must"
        )
    },
}
CLITICS = {
    "am": "'m",
    "is": "'s",
    "are": "'re",
    "has": "'s",
    "have": "'ve",
    "had": "'d",
    "will": "'ll",
}
_CONTRACTING_SUBJECTS = frozenset({"i", "you", "he", "she", "it", "we", "they", "there", "who"})


@dataclass(frozen=True)
class Conjugation:
    """Index 0 of `verb_groups` and `clauses` is the uncontracted British variant.

    `verb_groups` omit the subject, except in a question: "has not eaten", "has Ben eaten".
    `clauses` always include it: "Ben has not eaten", "Ben's not eaten".
    `clitic_groups` are the contractions that join the subject, without it: "'s not eaten".
    """

    verb_groups: tuple[str, ...]
    clauses: tuple[str, ...]
    clitic_groups: tuple[str, ...]


def conjugate_verb(
    subject: str,
    person: Person,
    verb: str,
    tense: Tense,
    form: Form = Form.STATEMENT,
    adverb: str | None = None,
) -> Conjugation:
    """Conjugate the base form `verb`. `subject` is copied as given, and nothing is capitalised."""
    chains = [
        chain
        for spelling in dict.fromkeys([verb, AMERICAN_SPELLINGS.get(verb, verb)])
        for chain in build_verb_chains(
            person, spelling, tense, needs_operator=form is not Form.STATEMENT
        )
    ]
    is_first_person = person in {Person.FIRST_SINGULAR, Person.WE}
    if tense.time is Time.FUTURE and is_first_person and form is not Form.QUESTION:
        chains += [["shall", *chain[1:]] for chain in chains]
    groups = [
        words for chain in chains for words in _arrange_chain(chain, verb, subject, form, adverb)
    ]
    verb_groups = _join_unique(groups)
    if form is Form.QUESTION:
        return Conjugation(verb_groups, verb_groups, ())
    has_operator = verb == "be" or len(chains[0]) > 1
    clitic_groups = _join_unique(
        [CLITICS[first], *rest]
        for first, *rest in groups
        if has_operator and _can_contract(subject, first)
    )
    clauses = [f"{subject} {group}" for group in verb_groups]
    clauses += [subject + group for group in clitic_groups]
    return Conjugation(verb_groups, tuple(clauses), clitic_groups)


def build_verb_chains(
    person: Person, verb: str, tense: Tense, *, needs_operator: bool = False
) -> list[list[str]]:
    """Return the auxiliaries and main verb, one list for each spelling of the main verb.

    `needs_operator` adds do-support to a simple tense, as a negative or a question requires.
    """
    # Each link is a verb and the VerbForms field that it imposes on the next verb.
    links = [("have", "past_participle")] if tense.is_perfect else []
    if tense.is_continuous:
        links.append(("be", "present_participle"))
    if tense.time is Time.FUTURE:
        links.insert(0, ("will", "base"))
    if needs_operator and not links and verb != "be":
        links.append(("do", "base"))
    verbs = [auxiliary for auxiliary, _ in links] + [verb]
    slots = [get_finite_forms(verbs[0], person, tense.time)]
    for (_, field), base in zip(links, verbs[1:], strict=True):
        slots.append((base,) if field == "base" else getattr(inflect_verb(base), field))
    auxiliaries = [variants[0] for variants in slots[:-1]]
    return [[*auxiliaries, main_verb] for main_verb in slots[-1]]


def get_finite_forms(verb: str, person: Person, time: Time) -> tuple[str, ...]:
    """Return the variants of `verb` that agree with `person`. Only "will" has a future form."""
    if time is Time.FUTURE:
        return (verb,)
    if verb == "be" and time is Time.PAST:
        return ("was" if person in {Person.FIRST_SINGULAR, Person.HE} else "were",)
    if time is Time.PAST:
        return inflect_verb(verb).past
    if person is Person.HE:
        return inflect_verb(verb).third_person
    if verb == "be":
        return ("am" if person is Person.FIRST_SINGULAR else "are",)
    return (verb,)


def _arrange_chain(
    chain: list[str], verb: str, subject: str, form: Form, adverb: str | None
) -> Iterator[list[str]]:
    adverbs = [adverb] if adverb else []
    operator, *rest = chain
    if not rest and verb != "be":
        yield [*adverbs, operator]
        return
    if form is Form.NEGATIVE and adverb in ADVERBS_BEFORE_NEGATION:
        yield [operator, *adverbs, "not", *rest]
        yield from ([*adverbs, *head, *rest] for head in _negate_operator(operator))
        return
    heads = {
        Form.STATEMENT: [[operator]],
        Form.NEGATIVE: _negate_operator(operator),
        Form.QUESTION: [[operator, subject]],
    }[form]
    for head in heads:
        yield [*head, *adverbs, *rest]
        if len(rest) > 1 and rest[0] == "have":
            yield [*head, "have", *adverbs, *rest[1:]]


def _negate_operator(operator: str) -> list[list[str]]:
    contraction = NEGATIVE_CONTRACTIONS.get(operator)
    return [[operator, "not"], [contraction]] if contraction else [[operator, "not"]]


def _can_contract(subject: str, auxiliary: str) -> bool:
    clitic = CLITICS.get(auxiliary)
    if clitic is None:
        return False
    if subject.lower() in _CONTRACTING_SUBJECTS:
        return True
    ends_in_sibilant = subject.lower().endswith(("s", "x", "z", "ch", "sh"))
    return clitic == "'ll" or (clitic == "'s" and not ends_in_sibilant)


def _join_unique(groups: Iterable[list[str]]) -> tuple[str, ...]:
    return tuple(dict.fromkeys(" ".join(words) for words in groups))
