"""Separates the English that a child asks about from the instruction around it."""

import re
from dataclasses import dataclass

from grammar.analysis import find_verb_groups
from grammar.inflection import find_base_forms
from grammar.results import VerbGroup
from tutor.tense_names import TENSE_NAME
from tutor.text import CHINESE_CHARACTER, compile_pattern, has_chinese, join_patterns, list_words

MAX_SHORT_WORD_COUNT = 20
THIS_SENTENCE = join_patterns(
    r"(?:this|that|the|my)(?: following)? (?:sentence|one)",
    r"this(?! (?:is|was|has|will)\b)",
    r"(?:it|that)(?= *(?:$|[,.:?!\-\"'\0]|(?:in|i|he|she|we|they|you|my|the)\b))",
)
_QUOTATION = re.compile(r"\"([^\"]+)\"|(?<![A-Za-z])'([A-Za-z]\S* .*?[A-Za-z.?!])'(?![A-Za-z])")
_SEPARATOR = re.compile(rf"{CHINESE_CHARACTER}+|(?<!\d):|:(?!\d)|[-=]+>|<[-=]+|→")
_TRAILING_EXAMPLE = compile_pattern(r":.*| (?:like|for example|such as|e\.?g\.?) \w+ \w+ .*")
_ENGLISH_RUN = re.compile(r"(?:\b[A-Za-z']+ ){2,}[A-Za-z']+", re.ASCII)
_LEADING_FILLER_PART = join_patterns(
    r"[\s,.;:?!\-=–—)]",
    r"(?:hi|hello|hey|dear)(?: hop)?\b|hop,|ok(?:ay)?\b|um+\b|pl[sz]\b|for me\b|please[.,:]",
    r"(?:(?:can|could) (?:you|u)(?: please)?|please)(?: (?:tell|help) me)?$",
    r"(?:tell me|do (?:you|u) know)$",
    r"(?:in )?(?:this|the|my) sentence\b(?! is)",
    r"(?:the|my) (?:sentence|answer) is(?= (?-i:[A-Z])| (?:i|s?he|we|they)\b)",
    r"i (?:wrote|said)(?= i\b)",
    r"(?:my )?(?:son|daughter|child|kid|friend|teacher|book) (?:wrote|writes|says|said)"
    r"(?= (?:i|he|she|we|they|ha[sd]|have|will|was|is)\b)",
    r"q?\d{1,2}[.)](?!\d)",
)
_TRAILING_FILLER_PART = join_patterns(
    r"[\s,;:\-=–—(]",
    r"(?<=[.?!\s])(?:pl[sz]|thanks?(?: you)?|thx|for me please)[.!?]*",
    r"(?<=[.?!] )(?:please|hop|now)[.!?]*",
    r"(?<= )(?:but|and)",
    r"(?<= )how (?:to|do (?:i|you)) (?:say|write|change)(?: it| this)?",
)
_FILLER = compile_pattern(f"^{_LEADING_FILLER_PART}+", f"{_TRAILING_FILLER_PART}+$")
_GRAMMAR_TALK = compile_pattern(
    TENSE_NAME,
    r"\b(?:tenses?|verbs?|nouns?|pronouns?|adjectives?|adverbs?|grammar|participles?)\b",
    r"\b(?:plural|singular|ing|ed|add e?s)\b|^using\b",
    r"\b(?:i|we|you|to) (?:use|add)\b(?! (?:a|an|my|the|our|it)\b)",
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
    fragments = (_FILLER.sub("", piece) for piece in pieces)
    return [fragment for fragment in fragments if list_words(fragment)]


def is_short(fragment: str) -> bool:
    """Return whether `fragment` is cheap enough to parse several times in one request."""
    return len(list_words(fragment)) <= MAX_SHORT_WORD_COUNT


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


def remove_examples(text: str) -> str:
    """Return the instruction alone: "change to passive" for "change to passive: I ate it"."""
    for quotation in list_quotations(text):
        text = text.replace(quotation, " ")
    return _ENGLISH_RUN.sub(" ", text) if has_chinese(text) else _TRAILING_EXAMPLE.sub("", text)


def add_default_subject(fragment: str) -> str:
    """Give a subject to a bare verb group, so that "has been raining" can be analysed."""
    first_word, *other_words = list_words(fragment)
    subject = _DEFAULT_SUBJECTS.get(first_word) or _DEFAULT_SUBJECTS.get(first_word[:-3])
    if subject and all(word == "not" or find_base_forms(word) for word in other_words):
        return f"{subject} {fragment[0].lower()}{fragment[1:]}"
    return fragment


def find_main_group(sentence: str) -> VerbGroup | None:
    return next(iter(find_verb_groups(sentence)), None)


def tidy_sentence(sentence: str) -> str:
    """Capitalise the first letter and the pronoun I."""
    sentence = re.sub(r"\bi\b", "I", sentence)
    return sentence[:1].upper() + sentence[1:]
