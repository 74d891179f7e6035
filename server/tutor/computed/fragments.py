"""Separates the English that a child asks about from the instruction around it."""

import re
from dataclasses import dataclass

from grammar.analysis import find_verb_groups
from grammar.results import VerbGroup
from tutor.tense_names import TENSE_NAME
from tutor.text import CHINESE_CHARACTER, compile_pattern, has_chinese, list_words

_QUOTATION = re.compile(r"\"([^\"]+)\"|(?<![A-Za-z])'([A-Za-z].* .*?[A-Za-z.?!])'(?![A-Za-z])")
_SEPARATOR = re.compile(rf"{CHINESE_CHARACTER}+|(?<!\d):|:(?!\d)|[-=]+>|→")
_LEADING_FILLER = compile_pattern(
    r"^(?:[\s,.;:?!\-=]|(?:hi|hello|hey|dear)(?: hop)?\b|hop,|ok(?:ay)?\b|um+\b|pl[sz]\b"
    r"|(?:can|could) (?:you|u)(?: please)?(?: (?:tell|help) me)?$|please(?: tell me)?$|tell me$"
    r"|do (?:you|u) know$|for me\b|(?:in )?(?:this|the|my) sentence\b(?! is)|i (?:wrote|said)(?= i\b)"
    r"|(?:my )?(?:son|daughter|child|kid|friend|teacher|book) (?:wrote|writes|says|said)(?! (?:a|an|the|that|to|hello)\b)"
    r"|q?\d{1,2}[.)](?!\d))+"
)
_TRAILING_FILLER = compile_pattern(
    r"(?:[\s,;:\-=]|(?<=[.?!\s])(?:pl[sz]|thanks?(?: you)?|thx|for me please)[.!?]*"
    r"|(?<=[.?!]) ?(?:please|hop)[.!?]*)+$"
)
_GRAMMAR_TALK = compile_pattern(
    rf"{TENSE_NAME}|\b(?:tenses?|verbs?|nouns?|pronouns?|adjectives?|adverbs?|grammar|participles?"
    r"|plural|singular|ing|ed|add e?s|(?:i|we|you|to) (?:use|add)\b(?! (?:a|an|my|the|our|it)\b))\b"
)
_DEFAULT_SUBJECTS = {
    **dict.fromkeys(("is", "was", "has", "had", "does", "did", "will", "won't"), "he"),
    **dict.fromkeys(("are", "were", "have", "do"), "they"),
    "am": "I",
}


@dataclass(frozen=True)
class Request:
    """`match` is the instruction; `sentence` is the English that it applies to."""

    match: re.Match[str]
    sentence: str


def list_quotations(text: str) -> list[str]:
    """Return the quoted English phrases of two or more words."""
    phrases = (match[1] or match[2] for match in _QUOTATION.finditer(text))
    return [phrase for phrase in phrases if len(list_words(phrase)) > 1 and not has_chinese(phrase)]


def list_fragments(text: str) -> list[str]:
    """Return the runs of English in `text`, without greetings and other filler."""
    pieces = _SEPARATOR.split(text.replace('"', ""))
    fragments = (_TRAILING_FILLER.sub("", _LEADING_FILLER.sub("", piece)) for piece in pieces)
    return [fragment for fragment in fragments if list_words(fragment)]


def is_sentence_candidate(fragment: str) -> bool:
    """Return whether `fragment` could be an example, rather than a question about grammar."""
    return len(list_words(fragment)) > 1 and not _GRAMMAR_TALK.search(fragment)


def parse_request(text: str, instruction: re.Pattern[str]) -> Request | None:
    """Find `instruction` outside quotation marks, and the sentence after it or else before it."""
    quotations = list_quotations(text)
    masked_text = text
    for quotation in quotations:
        masked_text = masked_text.replace(quotation, "\0" * len(quotation), 1)
    match = instruction.search(masked_text)
    if not match:
        return None
    for side in (text[match.end() :], text[: match.start()]):
        candidates = [
            fragment for fragment in list_fragments(side) if is_sentence_candidate(fragment)
        ]
        sentence = max(candidates, key=len, default="")
        if quotations and (not sentence or is_wholly_quoted(side, sentence, quotations[0])):
            return Request(match, quotations[0].strip())
        if sentence:
            return Request(match, sentence)
    return None


def is_wholly_quoted(side: str, sentence: str, quotation: str) -> bool:
    """Return False for speech inside a sentence: Mia said, "I am tired."."""
    is_speech = re.search(r"""(?:said|asked|says), ['"]|[,?!]['"] (?:\w+ )?(?:said|asked)""", side)
    return not (is_speech and quotation in sentence)


def add_default_subject(fragment: str) -> str:
    """Give a subject to a bare verb group, so that "has been raining" can be analysed."""
    first_word = list_words(fragment)[0]
    subject = _DEFAULT_SUBJECTS.get(first_word) or _DEFAULT_SUBJECTS.get(
        first_word.removesuffix("n't")
    )
    if subject and len(list_words(fragment)) > 1:
        sentence = f"{subject} {fragment[0].lower()}{fragment[1:]}"
        group = find_main_group(sentence)
        if (
            group
            and group.auxiliaries
            and group.text.lower().split()[:2] == fragment.lower().rstrip(".?!").split()[:2]
        ):
            return sentence
    return fragment


def find_main_group(sentence: str) -> VerbGroup | None:
    return next(iter(find_verb_groups(sentence)), None)


def tidy_sentence(sentence: str) -> str:
    """Capitalise the first letter and the pronoun I."""
    sentence = re.sub(r"\bi\b", "I", sentence)
    return sentence[:1].upper() + sentence[1:]
