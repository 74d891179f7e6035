"""Finds a doubtful degree word, article or preposition from the words next to it."""

from grammar.lexicon import Tag
from grammar.parsing.articles import is_superlative, needs_definite_article
from grammar.rules.scopes import Scope
from grammar.tokens import Token
from grammar.words import collocations
from grammar.words import function_words as words
from grammar.words.nouns import COUNT_NOUNS, PERSON_NOUNS, STRICT_MASS_NOUNS, SUBSTANCE_NOUNS
from grammar.words.time_words import DEICTIC_DAYS, MONTHS, WEEKDAYS


def has_doubtful_phrase(scope: Scope) -> bool:
    # The parser leaves an adverb or an interjection at either end outside the clause.
    start, end = max(scope.clause.start - 1, scope.sentence.start), scope.clause.end + 1
    return any(
        is_doubtful(scope, index)
        for index in range(start, min(end, scope.sentence.end))
        for is_doubtful in (
            _is_doubtful_sequence,
            _is_doubtful_degree,
            _is_doubtful_quantifier,
            _is_doubtful_article,
            _is_doubtful_preposition,
            _is_doubtful_adjective,
            _is_doubtful_adverb,
            _is_doubtful_plural,
            _lacks_function_word,
        )
    )


def _is_noun(token: Token) -> bool:
    """Return whether `token` can continue a compound noun."""
    is_adverbial = token.word in DEICTIC_DAYS | {"last", "next"}
    return not (is_adverbial or token.tags.keys().isdisjoint({Tag.NOUN, Tag.PLURAL}))


def _is_doubtful_sequence(scope: Scope, index: int) -> bool:
    """Recognise "by a bus" and "return back", but not the compound in "by the bus stop"."""
    tokens = scope.context.tokens
    first = tokens[index].verbs[0].base if tokens[index].verbs else tokens[index].word
    for end in (index + 2, index + 3):
        if (first, *scope.context.words[index + 1 : end]) in collocations.DOUBTFUL_SEQUENCES:
            return end == index + 2 or not _is_noun(tokens[end])
    return False


def _is_doubtful_degree(scope: Scope, index: int) -> bool:
    """Recognise "most tallest", "very taller", "as taller as", "enough tall" and "is same"."""
    token, following, third = scope.context.tokens[index : index + 3]
    if token.word in {"very", "so", "too", "as"} and following.entry.is_comparative:
        return True
    if token.word in {"more", "most"}:
        if following.word in words.SIZE_AND_AGE_ADJECTIVES - {"beautiful"}:
            return not _is_noun(third)
        is_graded = following.word.endswith("er") and following.word not in words.UNGRADED_IN_ER
        return is_superlative(following) or (is_graded and following.tags.get(Tag.ADJECTIVE) == 0)
    if token.word == "enough":
        return following.tags.get(Tag.ADJECTIVE) == 0 and not third.tags
    is_predicate = scope.plan.verb in {"be", "have"} and index + 1 == scope.clause.chain.end
    lacks_the = is_predicate or token.word in {"a", "an"}
    return lacks_the and needs_definite_article(scope.context, index + 1)


def _is_doubtful_quantifier(scope: Scope, index: int) -> bool:
    """Recognise "less friends", "fewer water", "have some book" and "one more books"."""
    previous, token, following = (scope.context.tokens[index + offset] for offset in (-1, 0, 1))
    is_plural = following.tags.get(Tag.PLURAL) == 0
    if token.word in {"some", "any", "enough"} and index >= scope.clause.chain.end:
        return following.word in COUNT_NOUNS and not _is_noun(scope.context.tokens[index + 2])
    if token.word == "fewer":
        return following.tags.get(Tag.NOUN) == 0 and not is_plural
    is_one_more = (previous.word, token.word) == ("one", "more")
    return is_plural and (token.word in {"less", "almost"} or is_one_more)


def _is_doubtful_article(scope: Scope, index: int) -> bool:
    """Recognise "play the football", "eat a breakfast", "in the Taiwan" and "Sun is hot"."""
    previous, token, noun, following = (
        scope.context.tokens[index + offset] for offset in (-1, 0, 1, 2)
    )
    if index == scope.clause.start and token.word in collocations.UNIQUE_NOUNS | COUNT_NOUNS:
        return scope.subject_word == token.word and token.word not in PERSON_NOUNS
    if token.word not in {"a", "an", "the"}:
        return False
    if noun.word in collocations.PLACE_NAMES:
        name_end = index + 2 + (following.word == "kong")
        return not scope.context.tokens[name_end].tags
    pairs = {(verb.base, noun.word) for verb in previous.verbs}
    return not _is_noun(following) and not pairs.isdisjoint(collocations.ARTICLE_FREE_OBJECTS)


def _is_doubtful_preposition(scope: Scope, index: int) -> bool:
    """Recognise "on May", "in 5 May", "in Monday morning", "at the morning" and "at Taipei"."""
    preposition, first, second = scope.context.tokens[index : index + 3]
    is_date = (first.word[:1].isdigit() and second.word in MONTHS) or (
        first.word in MONTHS and second.word.rstrip("stndrh").isdigit() and len(second.word) < 4
    )
    if is_date or first.word in WEEKDAYS:
        return preposition.word in {"in", "at"} and second.word != "'s"
    if first.word in MONTHS | collocations.SEASONS:
        return preposition.word in {"on", "at"} and not second.tags and second.word != "the"
    if first.word == "the" and second.word in {"morning", "afternoon", "evening"}:
        return preposition.word in {"on", "at"} and scope.context.words[index + 3] != "of"
    is_place = first.word in collocations.PLACE_NAMES and scope.plan.verb in {"live", "arrive"}
    return is_place and preposition.word in {"on", "at"}


def _is_doubtful_adjective(scope: Scope, index: int) -> bool:
    """Recognise "a red big ball" and "runs quick"."""
    word, following = scope.context.words[index : index + 2]
    if word in words.COLOUR_ADJECTIVES:
        return following in words.SIZE_AND_AGE_ADJECTIVES
    is_last = index >= scope.clause.chain.end and not scope.context.tokens[index + 1].tags
    is_adverbial = scope.plan.verb in collocations.MANNER_VERBS
    return is_last and is_adverbial and word in words.MANNER_ADJECTIVES


def _is_doubtful_adverb(scope: Scope, index: int) -> bool:
    """Recognise "hit it hardly", "go to bed lately" and "is very badly"."""
    previous, token, following = (scope.context.tokens[index + offset] for offset in (-1, 0, 1))
    if index < scope.clause.chain.end or following.tags or following.verbs:
        return False
    if token.word == "lately":
        return not (scope.plan.is_perfect or scope.plan.is_continuous)
    is_predicate = scope.plan.verb == "be" and index == scope.clause.chain.end + 1
    is_adverb = token.word.endswith("ly") and token.tags.get(Tag.ADVERB) == 0
    is_graded = previous.word in words.DEGREE_ADVERBS and token.word != "early"
    return token.word == "hardly" or (is_predicate and is_adverb and is_graded)


def _is_doubtful_plural(scope: Scope, index: int) -> bool:
    """Recognise "some waters" and "many rices", but not the verb of "She waters the plants"."""
    is_verb = any(verb.position == index for verb in scope.clause.chain.verbs)
    word = scope.context.words[index]
    return not is_verb and word.endswith("s") and word[:-1] in SUBSTANCE_NOUNS | STRICT_MASS_NOUNS


def _lacks_function_word(scope: Scope, index: int) -> bool:
    """Recognise "my sister bag", "a lot homework", "one of best" and "on fifth floor"."""
    token, following, third = scope.context.tokens[index : index + 3]
    if token.word in PERSON_NOUNS - {"baby", "student", "boy", "girl"}:
        return following.word in COUNT_NOUNS
    if token.word == "than" and following.word in words.SUBJECT_CASE.keys() | {"you"}:
        # "older than me two years"
        return Tag.NUMBER in third.tags
    if token.word in {"lot", "afraid"}:
        return _is_noun(following)
    if token.word in words.PREPOSITIONS:
        is_superlative_phrase = token.word == "of" and is_superlative(following)
        return is_superlative_phrase or (
            third.word == "floor" and following.word not in words.DETERMINERS
        )
    return False
