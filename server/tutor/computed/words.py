"""Gives the plural of a noun, the degrees of an adjective, and the article before a word."""

import re

from lemminflect import getAllInflections, getAllLemmas

from grammar.noun_forms import choose_article, is_uncountable, pluralize_noun
from grammar.words import nouns
from tutor.content import format_message
from tutor.notes import list_follow_ups
from tutor.reply import Language, Reply
from tutor.text import compile_pattern
from tutor.vocabulary import list_topic_words

_PLURAL_CUE = compile_pattern(
    r"\bplural\b|\b(?:un)?countable\b|\bmore than one\b|[複眾]數|可數|\badd s\b|加e?s\b"
)
_AGREEMENT_CUE = compile_pattern(r"\bsingular\b|單數")
_DEGREE_CUE = compile_pattern(r"\b(?:comparative|superlative|compare)\b|比較級|最高級")
_ARTICLE_CUE = compile_pattern(r"\ba\b.{0,20}\ban\b|\ban\b.{0,20}\ba\b|^why.* an? \w+\W*$")
_NON_TOPIC_WORDS = frozenset(
    {
        "verb",
        "verbs",
        "exceptions",
        "special",
        "irregular",
        "you",
        "everyone",
        "ending",
        "ends",
        "end",
    }
)
_IRREGULAR_DEGREES = {
    "good": ("better", "best"),
    "well": ("better", "best"),
    "bad": ("worse", "worst"),
    "far": ("farther / further", "farthest / furthest"),
    "many": ("more", "most"),
    "much": ("more", "most"),
    "little": ("less", "least"),
}
_ANALYTIC_ADJECTIVES = frozenset({"real", "right", "wrong", "fun", "ill"})
_UNGRADABLE_ADJECTIVES = frozenset({"dead", "alive", "main", "only", "same", "perfect", "unique"})


def answer_word_request(text: str, language: Language) -> Reply | None:
    words = list_topic_words(text)
    if not 0 < len(words) <= 2 or words[0] in _NON_TOPIC_WORDS:
        return None
    if _ARTICLE_CUE.search(text):
        is_phrase = len(words) == 1 or " ".join(words) in text.lower()
        return describe_article(words[0], language) if is_phrase else None
    adjectives = set(map(find_adjective, words))
    is_misformed = any(not getAllLemmas(word) for word in words)
    has_more = re.search(rf"(?i)\b(?:more|most) (?:{'|'.join(words)})\W*(?:$|or\b|[^ -~])", text)
    has_two_degrees = len(words) == 2 and words[1].endswith(("er", "est"))
    has_cue = _DEGREE_CUE.search(text) or is_misformed or has_more or has_two_degrees
    if len(adjectives) == 1 and has_cue:
        adjective = adjectives.pop()
        if adjective:
            return describe_degrees(adjective, language)
    singulars = set(map(find_singular, words))
    has_misformed_plural = any(word in nouns.MISFORMED_PLURALS for word in words)
    if len(singulars) == 1 and (_PLURAL_CUE.search(text) or has_misformed_plural):
        singular = singulars.pop()
        if singular in nouns.COLLECTIVE_NOUNS and _AGREEMENT_CUE.search(text):
            return None
        return describe_plural(singular, language) if singular else None
    return None


def describe_article(word: str, language: Language) -> Reply | None:
    article = choose_article(word)
    if not article or not getAllLemmas(word).keys() & {"NOUN", "ADJ"} or is_uncountable(word):
        return None
    answer = format_message(language, f"article.{article}", word=word)
    return Reply(
        answer, "rule:article", follow_ups=list_follow_ups(language, "silent-h", "vowels", "a-the")
    )


def find_adjective(word: str) -> str | None:
    """Return the plain adjective behind `word`, which may be inflected wrongly, as "gooder" is."""
    irregular = (base for base, degrees in _IRREGULAR_DEGREES.items() if word in (base, *degrees))
    stem = re.sub(r"(?:er|est)$", "", word)
    stems = (
        [word]
        if getAllLemmas(word)
        else [stem, stem + "e", re.sub(r"(.)\1$", r"\1", stem), re.sub("i$", "y", stem)]
    )
    lemmas = (lemma for item in stems for lemma in getAllLemmas(item, "ADJ").get("ADJ", ()))
    return next(irregular, None) or next(lemmas, None)


def describe_degrees(word: str, language: Language) -> Reply | None:
    if word in _UNGRADABLE_ADJECTIVES:
        return None
    inflections = getAllInflections(word, "ADJ")
    if word in _IRREGULAR_DEGREES:
        (comparative, superlative), rule_key = _IRREGULAR_DEGREES[word], "spelling.irregular"
    elif "JJR" in inflections and "JJS" in inflections and word not in _ANALYTIC_ADJECTIVES:
        comparative, superlative = inflections["JJR"][0], inflections["JJS"][0]
        rule_key = "degrees.short"
    elif word in _ANALYTIC_ADJECTIVES or re.search(
        r"(?:ful|ous|ing|ed|ive|[ai]ble|ant|ent|ult|lar|ish|less|al|ic)$", word
    ):
        comparative, superlative, rule_key = f"more {word}", f"most {word}", "degrees.long"
    else:
        return None
    rule = format_message(language, rule_key)
    answer = format_message(
        language, "degrees", word=word, comparative=comparative, superlative=superlative, rule=rule
    )
    return Reply(
        answer, "rule:degrees", follow_ups=list_follow_ups(language, "comparatives", "superlatives")
    )


def find_singular(word: str) -> str | None:
    word = nouns.MISFORMED_PLURALS.get(word, word)
    irregular = (
        singular
        for singular, plural in nouns.IRREGULAR_PLURALS.items()
        if word in (singular, *plural.split("/"))
    )
    if is_uncountable(word) or word in nouns.INVARIANT_NOUNS:
        return word
    if word in nouns.PLURAL_NOUNS or word in nouns.SINGULAR_NOUNS_IN_S:
        return next(irregular, None)
    return next(irregular, None) or next(iter(getAllLemmas(word, "NOUN").get("NOUN", ())), None)


def describe_plural(word: str, language: Language) -> Reply | None:
    follow_ups = list_follow_ups(language, "plurals", "irregular-plurals", "countable")
    if is_uncountable(word):
        return Reply(
            format_message(language, "uncountableNoun", word=word),
            "rule:plural",
            follow_ups=follow_ups,
        )
    plurals = pluralize_noun(word)
    if not plurals:
        return None
    plural = plurals[0]
    if plural == word:
        rule_key = "plural.unchanged"
    elif plural == word + "s":
        rule_key = "spelling.addSuffix"
    elif plural == word + "es":
        rule_key = "spelling.addEs"
    elif plural == word[:-1] + "ies":
        rule_key = "spelling.yToI"
    else:
        rule_key = "plural.ves" if plural.endswith("ves") else "spelling.irregular"
    ending = word[-2:] if word.endswith(("ch", "sh", "ss")) else word[-1]
    rule = format_message(
        language, rule_key, suffix="s" if plural == word + "s" else "es", ending=ending
    )
    answer = format_message(language, "plural", word=word, plural=" / ".join(plurals), rule=rule)
    if word in nouns.MASS_NOUNS and plural != word:
        answer += "\n" + format_message(language, "alsoUncountable", word=word)
    return Reply(answer, "rule:plural", follow_ups=follow_ups)
