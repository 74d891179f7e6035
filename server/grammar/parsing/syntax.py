"""The structures that the parser builds. Every `start` and `end` is a token index.

The parser accepts learners' mistakes at a cost and returns the cheapest analysis. The costs are
ordered so that a rare but grammatical reading beats a doubt, and a doubt beats a mistake.
"""

from enum import Enum, IntEnum, auto
from typing import NamedTuple

from grammar.lexicon import Slot, VerbReading
from grammar.results import Rule
from grammar.tenses import Person

PREFERENCE_COST = 0.2
DOUBT_COST = 3.0
MISTAKE_COST = 4.0
IMPLAUSIBLE_COST = 5.0
# The connector of a clause that follows skipped tokens or runs on from another clause.
SKIPPED = "<skipped>"
_EXPANSIONS = {
    ("'s", "be"): "is",
    ("'s", "have"): "has",
    ("'d", "have"): "had",
    ("'d", "would"): "would",
}


class Finding(NamedTuple):
    """A mistake and its replacement text or, without a `rule`, a span that cannot be verified."""

    start: int
    end: int
    rule: Rule | None = None
    replacement: str = ""
    trigger: str = ""
    verb: str = ""
    subject: str = ""


class Phrase(NamedTuple):
    end: int
    cost: float = 0.0
    findings: tuple[Finding, ...] = ()


class NounPhrase(NamedTuple):
    """`is_number_neutral` means that a singular and a plural verb both agree."""

    start: int
    end: int
    head: int
    person: Person
    cost: float = 0.0
    findings: tuple[Finding, ...] = ()
    is_number_neutral: bool = False
    is_bare_singular: bool = False
    clauses: tuple["Clause", ...] = ()


class ChainVerb(NamedTuple):
    position: int
    word: str
    reading: VerbReading

    @property
    def base(self) -> str:
        return self.reading.base

    @property
    def full_word(self) -> str:
        """The word, with "'s" and "'d" expanded according to this reading."""
        return _EXPANSIONS.get((self.word, self.base), self.word)

    def has_slot(self, slot: Slot) -> bool:
        return slot in self.reading.slots


class Chain(NamedTuple):
    """The auxiliaries and the main verb, with the words between them."""

    start: int
    end: int
    verbs: tuple[ChainVerb, ...]
    cost: float = 0.0
    negation: int | None = None
    adverbs: tuple[int, ...] = ()
    has_stray_to: bool = False


class Complement(IntEnum):
    NONE = auto()
    OBJECT = auto()
    ADJECTIVE = auto()
    VERB = auto()
    OTHER = auto()


class Tail(NamedTuple):
    """Everything after the main verb. `complement` and `first_object` belong to that verb.

    `verb`, `slot` and `object_count` describe the latest verb, which may be a non-finite one that
    starts at `non_finite_start`.
    """

    end: int
    verb: str
    slot: Slot | None
    cost: float = 0.0
    findings: tuple[Finding, ...] = ()
    object_count: int = 0
    complement: Complement = Complement.NONE
    first_object: NounPhrase | None = None
    non_finite_start: int | None = None


class Role(Enum):
    MAIN = auto()
    ADVERBIAL = auto()
    COMPLEMENT = auto()
    RELATIVE = auto()


class Clause(NamedTuple):
    """`subject` is None in an imperative. `fault` is the rule that the verb chain breaks."""

    start: int
    subject: NounPhrase | None
    chain: Chain
    tail: Tail
    cost: float
    findings: tuple[Finding, ...]
    fault: Rule | None = None
    role: Role = Role.MAIN
    connector: str = ""
    is_inverted: bool = False
    is_wh_question: bool = False
    shares_subject: bool = False

    @property
    def end(self) -> int:
        return self.tail.end

    @property
    def verb(self) -> str:
        return self.chain.verbs[-1].base


class Sentence(NamedTuple):
    """`is_complete` is False when the parser skipped tokens or found no main clause.

    `tag` holds the indexes of a question tag, such as "isn't it", which lies after `end`.
    """

    start: int
    end: int
    clauses: tuple[Clause, ...] = ()
    findings: tuple[Finding, ...] = ()
    is_complete: bool = False
    tag: range = range(0)
