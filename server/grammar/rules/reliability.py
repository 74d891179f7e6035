"""Decides whether a clause was analysed well enough for its mistakes to be reported."""

from grammar.lexicon import Tag
from grammar.parsing.faults import AGREEMENT_RULES
from grammar.parsing.syntax import SKIPPED, Complement, Role
from grammar.results import Rule
from grammar.rules.scopes import Scope
from grammar.tenses import Person
from grammar.words.function_words import DETERMINERS, OBJECT_CASE, PERSONAL_PRONOUNS, PREPOSITIONS
from grammar.words.nouns import COUNT_NOUNS, LESSON_NOUNS, OWNED_NOUNS, PERSON_NOUNS
from grammar.words.verb_classes import (
    PERCEPTION_VERBS,
    PREPOSITIONAL_VERBS,
    SUBJUNCTIVE_TRIGGERS,
)

# In "I saw she mother" and "I no have pen", the last word is a noun rather than a faulty verb.
_CONCRETE_NOUNS = COUNT_NOUNS | PERSON_NOUNS


def is_reliable(scope: Scope) -> bool:
    clause, subject = scope.clause, scope.clause.subject
    is_complete = scope.sentence.is_complete
    if clause.connector == SKIPPED or (clause.fault and _has_other_reading(scope)):
        return False
    if subject is None or clause.fault in {Rule.MISSING_BE, Rule.MISSING_HAVE}:
        return is_complete and not (subject and subject.findings)
    if clause.fault in {Rule.QUESTION_ORDER, Rule.MISSING_DO}:
        return is_complete and _is_direct_question(scope)
    is_pronoun = subject.end == subject.start + 1 and scope.subject_word in OBJECT_CASE
    if is_pronoun and not clause.shares_subject:
        return True
    has_doubtful_subject = any(finding.rule is None for finding in subject.findings)
    return is_complete and not (has_doubtful_subject and len(clause.chain.verbs) == 1)


def is_past_subjunctive(scope: Scope) -> bool:
    """Return whether the verb is the "were" of "If I were a bird"."""
    earlier_words = scope.context.words[scope.sentence.start : scope.clause.start]
    is_hypothetical = not {"if", "wish", "wishes", "wished"}.isdisjoint(earlier_words)
    return is_hypothetical and scope.clause.chain.verbs[0].word == "were"


def _has_other_reading(scope: Scope) -> bool:
    """Return whether an apparent fault has a grammatical reading that the parser lacks."""
    context, clause = scope.context, scope.clause
    is_subjunctive = clause.fault in AGREEMENT_RULES and any(
        SUBJUNCTIVE_TRIGGERS & {token.word, *(verb.base for verb in token.verbs)}
        for token in context.tokens[scope.sentence.start : clause.start]
    )
    is_question = context.find_terminator(clause.start) == "?"
    is_modal_as_name = is_question and scope.subject_word in {"will", "may"}
    # "All I do is sleep"
    is_cleft = context.words[clause.chain.start - 1] in {"do", "does", "did"} and not (
        clause.is_inverted
    )
    return (
        is_subjunctive
        or is_modal_as_name
        or is_cleft
        or clause.chain.verbs[-1].word in _CONCRETE_NOUNS
        or _may_be_name(scope)
        or _may_be_modifier(scope)
        or _may_be_noun(scope)
        or _may_lack_determiner(scope)
        or _may_be_possessive(scope)
        or _may_have_wrong_case(scope)
    )


def _may_be_name(scope: Scope) -> bool:
    """Recognise "Boots is my cat", whose subject only looks plural."""
    is_one_word = scope.subject_text.istitle() and " " not in scope.subject_text
    is_noun = scope.subject_word.endswith("s") and scope.subject_word not in DETERMINERS
    predicate = scope.clause.tail.first_object
    has_singular_predicate = predicate is not None and predicate.person is Person.HE
    return is_one_word and is_noun and scope.clause.verb == "be" and has_singular_predicate


def _may_be_modifier(scope: Scope) -> bool:
    """Recognise "He sat there, reading" and the prepositional passive "I was laughed at"."""
    clause = scope.clause
    if clause.fault in {Rule.MISSING_BE, Rule.MISSING_HAVE}:
        follows_main_clause = any(
            other.clause.role is Role.MAIN and other.clause.start < clause.start
            for other in scope.others
        )
        return clause.shares_subject or (follows_main_clause and clause.connector == ",")
    preposition, following = scope.context.tokens[clause.chain.end : clause.chain.end + 2]
    has_object = following.word in DETERMINERS or following.text.istitle()
    is_stranded = preposition.word in PREPOSITIONS and not has_object
    is_passive = clause.fault is Rule.EXTRA_BE and scope.plan.is_passive
    return is_passive and is_stranded and clause.verb in PREPOSITIONAL_VERBS


def _may_be_noun(scope: Scope) -> bool:
    """Recognise "a hat and watch" and "one error message", whose last word need not be a verb."""
    clause, first = scope.clause, scope.clause.chain.verbs[0]
    has_other_tag = bool(scope.context.tokens[first.position].tags)
    is_rare_verb = first.reading.cost > 0 and scope.subject_word not in PERSONAL_PRONOUNS
    if clause.fault is Rule.NEGATION:
        return is_rare_verb or (clause.subject is None and has_other_tag)
    # A plural or a person is rarely the first half of a compound noun.
    subject = clause.subject
    is_agent = subject is not None and (subject.person is Person.THEY or scope.has_person_subject)
    may_be_compound = is_rare_verb and not is_agent
    is_last_word = clause.end == first.position + 1
    return has_other_tag and is_last_word and (clause.shares_subject or may_be_compound)


def _is_direct_question(scope: Scope) -> bool:
    first, second = scope.context.words[scope.clause.start : scope.clause.start + 2]
    terminator = scope.context.find_terminator(scope.clause.start)
    is_asked = terminator == "?" or (first != "when" and terminator == "")
    return is_asked and second != "come" and not scope.others


def _may_lack_determiner(scope: Scope) -> bool:
    """Recognise a noun that looks like a verb: "have dance class" and "This is watch"."""
    clause, tokens = scope.clause, scope.context.tokens
    main = tokens[clause.chain.verbs[-1].position]
    is_possible_noun = Tag.NOUN in main.tags and main.word == clause.verb
    if not is_possible_noun or clause.chain.verbs[0].base not in {"be", "have"}:
        return False
    if scope.object_noun in LESSON_NOUNS and scope.tail_words[0] == scope.object_noun:
        return True
    has_context = scope.cues or scope.others or clause.chain.adverbs
    if has_context or clause.tail.complement is Complement.OBJECT:
        return False
    if clause.fault is Rule.PARTICIPLE_AFTER_HAVE:
        return not clause.is_inverted and clause.chain.negation is None
    return scope.subject_word in {"this", "that"} or (main.word == "cook" and not scope.tail_words)


def _may_be_possessive(scope: Scope) -> bool:
    """Recognise "Who book is this?" and "What is you name?", which need "whose" and "your"."""
    clause, start = scope.clause, scope.sentence.start
    first_word, second_word = scope.context.words[start : start + 2]
    if first_word == "who" and second_word in _CONCRETE_NOUNS:
        return True
    last = clause.chain.verbs[-1]
    follows_pronoun = scope.context.words[last.position - 1] in PERSONAL_PRONOUNS
    if follows_pronoun and last.word in OWNED_NOUNS and not scope.tail_words:
        return clause.role is Role.COMPLEMENT or clause.chain.verbs[0].base == "be"
    phrase = clause.tail.first_object
    is_before_noun = scope.subject_word == "you" and phrase is not None and phrase.is_bare_singular
    return clause.is_wh_question and clause.verb == "be" and is_before_noun


def _may_have_wrong_case(scope: Scope) -> bool:
    """Recognise "I saw they playing", which needs "them" rather than "be"."""
    subject = scope.clause.subject
    if scope.clause.fault is not Rule.MISSING_BE or subject is None:
        return False
    previous = scope.context.tokens[subject.start - 1]
    return any(verb.base in PERCEPTION_VERBS for verb in previous.verbs)
