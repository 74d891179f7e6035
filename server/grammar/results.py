"""The structured results of sentence analysis. They hold no wording for children."""

from dataclasses import dataclass
from enum import StrEnum

from grammar.tenses import Form, Person, Tense


class MistakeKind(StrEnum):
    AGREEMENT = "agreement"
    UNMARKED_PAST = "unmarkedPast"
    REGULARIZED_IRREGULAR = "regularizedIrregular"
    DOUBLE_MARKING = "doubleMarking"
    MISSING_AUXILIARY = "missingAuxiliary"
    WRONG_AUXILIARY = "wrongAuxiliary"
    WRONG_VERB_FORM = "wrongVerbForm"
    SPELLING = "spelling"
    WORD_ORDER = "wordOrder"
    NEGATION = "negation"
    WRONG_TENSE = "wrongTense"


class Rule(StrEnum):
    """The rule that a sentence breaks. A comment's brackets mark `Mistake.trigger`."""

    THIRD_PERSON_S = "thirdPersonS"  # He go -> goes
    NO_THIRD_PERSON_S = "noThirdPersonS"  # They goes -> go
    AUXILIARY_AGREEMENT = "auxiliaryAgreement"  # they was, he don't, she have
    PAST_TIME = "pastTime"  # [Yesterday] I go -> went
    PAST_SEQUENCE = "pastSequence"  # When I [got] home, I eat -> ate
    FINISHED_TIME = "finishedTime"  # I have gone [yesterday] -> went
    FUTURE_TIME = "futureTime"  # I went [tomorrow] -> will go
    HAPPENING_NOW = "happeningNow"  # [Look]! He runs -> is running
    PERFECT_WITH_SINCE = "perfectWithSince"  # I live here [since 2020] -> have lived
    FOR_WITH_DURATION = "forWithDuration"  # since [two years] -> for
    PRESENT_IN_TIME_CLAUSE = "presentInTimeClause"  # [If] it will rain -> rains
    STATIVE_VERB = "stativeVerb"  # I am knowing -> know
    IRREGULAR_FORM = "irregularForm"  # goed -> went
    SPELLING = "spelling"  # studyed -> studied
    BASE_AFTER_DO = "baseAfterDo"  # [did] not went -> go
    BASE_AFTER_MODAL = "baseAfterModal"  # [can] swimming, [must] to go
    BASE_AFTER_TO = "baseAfterTo"  # want [to] went; [let] me to go has trigger "let"
    PARTICIPLE_AFTER_HAVE = "participleAfterHave"  # [has] ate -> eaten
    ING_AFTER_BE = "ingAfterBe"  # [is] play now -> playing
    PARTICIPLE_IN_PASSIVE = "participleInPassive"  # [was] wrote by -> written
    ING_AFTER_WORD = "ingAfterWord"  # [enjoy] to swim, good [at] swim -> swimming
    MISSING_TO = "missingTo"  # [want] go -> to go
    MISSING_BE = "missingBe"  # She playing, She very happy
    MISSING_HAVE = "missingHave"  # I seen it -> have seen
    MISSING_DO = "missingDo"  # Where you live? -> do you live
    EXTRA_BE = "extraBe"  # I [am] go -> go
    WRONG_AUXILIARY = "wrongAuxiliary"  # [Are] you like, [Do] you hungry
    NEGATION = "negation"  # I not like, I no like -> do not like
    QUESTION_ORDER = "questionOrder"  # Where you are going? -> are you going
    THERE_BE = "thereBe"  # There have two cats -> are
    MISSING_PREPOSITION = "missingPreposition"  # [listen] music -> to music
    MISSING_ARTICLE = "missingArticle"  # I am student -> a student
    DEFINITE_ARTICLE = "definiteArticle"  # He is a [tallest] boy -> the
    EXTRA_PREPOSITION = "extraPreposition"  # go to [shopping], in [last week] -> delete it
    TURN_ON_OR_OFF = "turnOnOrOff"  # open the [light] -> turn on
    UNCOUNTABLE_NOUN = "uncountableNoun"  # a good [advice] -> good advice
    ARTICLE_SOUND = "articleSound"  # a [apple] -> an
    PLURAL_NOUN = "pluralNoun"  # [two] cat -> cats
    SINGULAR_NOUN = "singularNoun"  # [every] days -> day
    IRREGULAR_PLURAL = "irregularPlural"  # childs -> children; homeworks -> homework
    SUBJECT_PRONOUN = "subjectPronoun"  # Me like -> I
    OBJECT_PRONOUN = "objectPronoun"  # [with] he -> him
    DOUBLE_COMPARATIVE = "doubleComparative"  # more taller -> taller
    VERY_BEFORE_VERB = "veryBeforeVerb"  # I very like -> really
    DOUBLE_CONJUNCTION = "doubleConjunction"  # [Although] ..., but -> delete "but"


@dataclass(frozen=True)
class Mistake:
    """`wrong` is the text as written and `right` replaces it; `right` is empty for a deletion."""

    rule: Rule
    wrong: str
    right: str
    subject: str = ""
    verb: str = ""
    trigger: str = ""


@dataclass(frozen=True)
class VerbGroup:
    """`tense` is None after a modal other than will or shall, and in an imperative.

    `is_certain` is False when the words may not be a verb group at all, may be only part of one,
    or are spelt the same in another tense.
    """

    text: str
    subject: str
    person: Person | None
    verb: str
    main_word: str
    auxiliaries: tuple[str, ...]
    tense: Tense | None
    form: Form
    modal: str = ""
    is_passive: bool = False
    is_going_to: bool = False
    is_imperative: bool = False
    time_expression: str = ""
    is_certain: bool = True


class Verdict(StrEnum):
    CORRECT = "correct"
    INCORRECT = "incorrect"
    UNSURE = "unsure"


class Check(StrEnum):
    """A property that was verified. Meaning, word choice and punctuation are never checked."""

    AGREEMENT = "agreement"
    VERB_FORM = "verbForm"
    TIME_EXPRESSION = "timeExpression"


@dataclass(frozen=True)
class CheckResult:
    """`verb_groups` describe `corrected` when the verdict is INCORRECT, else the input.

    `corrected` fixes `mistakes`. Unless `is_correction_verified`, it may hold other mistakes.
    """

    verdict: Verdict
    corrected: str | None = None
    mistakes: tuple[Mistake, ...] = ()
    checks: tuple[Check, ...] = ()
    verb_groups: tuple[VerbGroup, ...] = ()
    is_correction_verified: bool = False


@dataclass(frozen=True)
class Rewrite:
    """`mistakes` were corrected in the input before it was rewritten."""

    sentence: str
    source: VerbGroup
    target: VerbGroup
    removed_time_expression: str = ""
    mistakes: tuple[Mistake, ...] = ()


class BlankReason(StrEnum):
    """Why an answer fits. A comment's brackets mark `BlankAnswer.trigger`."""

    TIME_EXPRESSION = "timeExpression"  # [yesterday], [Look], [every day], [since 2020]
    OTHER_CLAUSE = "otherClause"  # She ___ (cook) when I [came] home
    TIME_CLAUSE = "timeClause"  # [If] it ___ (rain), we will stay
    AFTER_WORD = "afterWord"  # [can] ___, [did] not ___, [has] ___, [to] ___, [enjoy] ___
    GENERAL_TRUTH = "generalTruth"  # Water ___ (boil) at 100 degrees
    IMPERATIVE = "imperative"  # Please ___ (close) the door
    REQUESTED_TENSE = "requestedTense"
    ONLY_OPTION = "onlyOption"  # every other option breaks a rule
    AMBIGUOUS = "ambiguous"  # the context does not fix the tense


@dataclass(frozen=True)
class BlankAnswer:
    """`alternatives` are also possible. `text` is the expected answer, unless AMBIGUOUS."""

    text: str
    reason: BlankReason
    tense: Tense | None = None
    verb: str = ""
    subject: str = ""
    trigger: str = ""
    alternatives: tuple[tuple[str, Tense | None], ...] = ()


@dataclass(frozen=True)
class BlankResult:
    sentence: str
    answers: tuple[BlankAnswer, ...]

    @property
    def is_certain(self) -> bool:
        return all(answer.reason is not BlankReason.AMBIGUOUS for answer in self.answers)
