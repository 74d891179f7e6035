"""A clause together with everything that the rules need to know about its surroundings."""

from dataclasses import dataclass
from functools import cached_property
from typing import NamedTuple

from grammar.parsing.context import Context
from grammar.parsing.noun_rules import is_person
from grammar.parsing.syntax import Clause, Complement, Role, Sentence
from grammar.results import Rule
from grammar.time_expressions import Cue, TimeExpression, find_clause_expressions
from grammar.verb_plans import VerbPlan, read_plan
from grammar.words.nouns import HAVE_ACTIVITIES, POSSESSIONS
from grammar.words.verb_classes import STATE_OR_ACTION_VERBS


class Repair(NamedTuple):
    """The intended verb chain. `rule` is None when the chain already expresses it."""

    plan: VerbPlan
    rule: Rule | None = None
    trigger: str = ""


@dataclass
class Scope:
    context: Context
    sentence: Sentence
    clause: Clause

    @cached_property
    def plan(self) -> VerbPlan:
        return read_plan(self.context, self.sentence, self.clause)

    @cached_property
    def cues(self) -> dict[Cue, TimeExpression]:
        return find_clause_expressions(self.context, self.sentence, self.clause)

    @cached_property
    def others(self) -> list["Scope"]:
        """The sentence's other clauses."""
        clauses = (other for other in self.sentence.clauses if other is not self.clause)
        return [Scope(self.context, self.sentence, clause) for clause in clauses]

    @property
    def subject_word(self) -> str:
        return self.context.words[self.clause.subject.head] if self.clause.subject else ""

    @property
    def subject_text(self) -> str:
        subject = self.clause.subject
        return self.context.get_text(subject.start, subject.end) if subject else ""

    @property
    def chain_text(self) -> str:
        """The verb chain as written. A leading contraction includes the word that it joins."""
        start = self.clause.chain.verbs[0].position
        return self.context.get_text(start - self.context.is_clitic(start), self.clause.chain.end)

    @property
    def tail_words(self) -> list[str]:
        return self.context.words[self.clause.chain.end : self.clause.end]

    @property
    def object_noun(self) -> str:
        """The singular of the first object's head, or an empty string."""
        phrase = self.clause.tail.first_object
        head = self.context.tokens[phrase.head] if phrase else None
        return (head.entry.singular or head.word) if head else ""

    @property
    def has_person_subject(self) -> bool:
        return self.clause.subject is not None and is_person(self.context, self.clause.subject)

    @property
    def is_possession(self) -> bool:
        return self.clause.verb == "have" and self.object_noun in POSSESSIONS

    @property
    def is_birth(self) -> bool:
        return "born" in (self.clause.chain.verbs[-1].word, *self.tail_words[:1])

    @property
    def is_visit(self) -> bool:
        """Whether the verb is that of "have been to Japan", whose other tenses use "go"."""
        has_destination = (
            self.tail_words[:1] == ["to"] and self.clause.tail.complement is not Complement.VERB
        )
        return self.clause.verb == "be" and has_destination

    @property
    def may_be_state(self) -> bool:
        """Whether the Present Simple of the verb can describe the moment of speaking."""
        is_looking = self.clause.verb == "look" and self.tail_words[:1] in (["at"], ["for"])
        is_activity = self.clause.verb == "have" and self.object_noun in HAVE_ACTIVITIES
        return self.clause.verb in STATE_OR_ACTION_VERBS and not (is_looking or is_activity)

    def has_cue(self, *cues: Cue) -> bool:
        return not self.cues.keys().isdisjoint(cues)

    def get_time_connector(self, other: "Scope") -> str:
        """Return the subordinator when one of the two clauses is main and the other adverbial."""
        connectors = {clause.role: clause.connector for clause in (self.clause, other.clause)}
        return connectors.get(Role.ADVERBIAL, "") if Role.MAIN in connectors else ""


def list_scopes(context: Context, sentences: list[Sentence]) -> list[Scope]:
    """Return a scope for every clause, beginning with the first main clause that has a subject."""
    scopes = [Scope(context, item, clause) for item in sentences for clause in item.clauses]
    for index, scope in enumerate(scopes):
        if scope.clause.role is Role.MAIN and scope.clause.subject:
            return [scope, *scopes[:index], *scopes[index + 1 :]]
    return scopes
