"""Recognises a question about the forms of one verb."""

from dataclasses import dataclass
from enum import StrEnum

from grammar.inflection import MODALS, find_base_forms, is_known_verb
from grammar.lexicon import find_intended_verb, look_up_word
from grammar.tenses import Tense
from grammar.words.verb_classes import COMMON_VERBS
from tutor.tense_names import TENSE_NAME, TENSE_OR_TIME_PATTERN, TENSE_PATTERN, parse_tense
from tutor.text import compile_pattern, has_chinese, list_words
from tutor.vocabulary import load_vocabulary


class FormName(StrEnum):
    PAST_PARTICIPLE = "pastParticiple"
    PRESENT_PARTICIPLE = "presentParticiple"
    THIRD_PERSON = "thirdPerson"
    PAST = "past"
    ALL = "all"


@dataclass(frozen=True)
class VerbRequest:
    """`tense` is set when the question asks for a whole tense, such as "future of go"."""

    words: tuple[str, ...]
    form: FormName
    tense: Tense | None = None


_FORM_NAMES = {
    FormName.ALL: r"\b(?:(?:three|3|all(?: the)?|verb) )forms\b|\bforms(?= of)|\bv1\b|\bbase form\b|三態|三式|變化|原形",
    FormName.PAST_PARTICIPLE: r"\b(?:past |(?<!present ))participle\b|\bp\.?p\b\.?|\bv3\b|\b(?:third|3rd) form\b|過去分詞",
    FormName.PRESENT_PARTICIPLE: r"\bpresent participle\b|-?\bing\b|現在分詞|(?<![在去來成])進行[式時]",
    FormName.THIRD_PERSON: r"\bhe\W+she\W+(?:or )?it\b|\b(?:third|3rd)[ -]person(?: singular)?\b|(?<!')-?\b(?:i?es|s)\b|第三人稱(?:單數)?|三單",
    FormName.PAST: r"\b(?:simple past|past(?: simple)?)(?: tense)?\b(?! (?:participle|perfect|cont|prog))|-?\bi?ed\b|\bv2\b|(?:簡單|一般)?過去(?:簡單)?[式時]",
}
_FORM = "(?:" + "|".join((*_FORM_NAMES.values(), TENSE_NAME, r"\b(?:future|present)\b")) + ")"
_FORMS = rf"{_FORM}(?: form| tense)?(?:(?:,| and| or) (?:the )?{_FORM}(?: form)?)?"
_WORD = r"(?:the (?:verb|word) |to (?=[a-z]))?['\"]?(?P<words>[a-z]+(?:(?:, ?| and )[a-z]+){0,3})['\"]?(?: (?:up|down|on|off|out|away))?"
_END = r"(?: (?:please|pl[sz]|thanks|hop|again|in english))?(?: *[?.!,=].*| (?:is it|or|why)\b.*)?$"
_START = r"(?:^|\b(?:spell|write|say|put|change|make|turn|what is|what'?s|does|do) )"
_REQUESTS = tuple(
    compile_pattern(pattern)
    for pattern in (
        rf"{_FORMS} (?:of|for) {_WORD}(?: is(?: it)?(?: \w+)?)?{_END}",
        rf"(?:\badd(?:ing)?|\bput) (?:an? )?{_FORM} (?:to|on) {_WORD}{_END}",
        rf"{_START}{_WORD} ?(?:\+|with|plus|add|in|into|to|->|have|need|take|end (?:in|with)) ?(?:the |an? )?{_FORMS}(?: or (?:just )?\w+| not \w+)?{_END}",
        rf"^(?:what is |what'?s )?{_WORD}(?:'s)? {_FORMS}(?: is)?(?: what)?{_END}",
        rf"^(?:what is |what'?s )?(?:the )?{_FORMS}:? {_WORD}{_END}",
        rf"^(?:conjugate {_WORD}){_END}",
    )
)
_REGULARITY_REQUEST = compile_pattern(
    rf"^is {_WORD} (?:an? )?(?:ir)?regular\b|^{_WORD.replace('?P<words>', '')}[是係].{{0,3}}規則"
)
_CHINESE_CONTEXT = compile_pattern("後面|前面|之後|否定|問句|提示|配")
_ASKS_FOR_FORM = compile_pattern(
    r"\b(?:spell|tense|double|two [a-z]'?s?\b)|時態|[串拼變]|雙寫|[兩2]個[a-z]"
)
_NON_TOPIC_WORDS = frozenset(
    {"add", "double", "drop", "e", "y", "i", "verb", "verbs", "tense", "form", "spelling", "or"}
)
_TOPIC_WORDS = frozenset(
    {"rule", "rules", "example", "examples", "question", "questions", "negative", "help", "explain"}
    | {"practice", "test", "quiz", "exercise", "exercises", "sentence", "sentences", "use", "mean"}
    | {"meaning", "structure", "form", "forms", "spelling", "spell", "please", "add", "double"}
    | {"tense", "pronounce", "sound", "remember", "learn", "words", "clue", "signal", "teach"}
)


def resolve_verb(word: str) -> str | None:
    """Return the base form behind `word`, which may be inflected wrongly, as "goed" is."""
    if word in MODALS:
        return None
    return (
        word
        if is_known_verb(word)
        else next(iter(find_base_forms(word)), None) or find_intended_verb(word)
    )


def parse_verb_request(text: str) -> VerbRequest | None:
    if match := _REGULARITY_REQUEST.match(text):
        return VerbRequest(((match[1] or match[2]).lower(),), FormName.ALL)
    words = find_words_in_chinese(text) if has_chinese(text) else find_words_in_english(text)
    if not words:
        return None
    forms = [form for form, name in _FORM_NAMES.items() if compile_pattern(name).search(text)]
    if forms:
        return VerbRequest(words, forms[0] if len(forms) == 1 else FormName.ALL)
    tense_name = TENSE_OR_TIME_PATTERN.search(text)
    return VerbRequest(words, FormName.ALL, parse_tense(tense_name[0]) if tense_name else None)


def find_words_in_english(text: str) -> tuple[str, ...]:
    for index, pattern in enumerate(_REQUESTS):
        if match := pattern.search(text):
            words = tuple(word for word in list_words(match["words"]) if word != "and")
            names = TENSE_PATTERN.finditer(text)
            if any(name.start() <= match.start("words") < name.end() for name in names):
                continue
            is_verb = resolve_verb(words[0]) is not None
            is_explicit = index < 3 and is_verb or " of " in match[0]
            if is_explicit or (is_verb and words[0] not in _TOPIC_WORDS):
                return words
    return ()


def find_words_in_chinese(text: str) -> tuple[str, ...]:
    remainder, form_count = compile_pattern(_FORM).subn(" ", text)
    if not form_count or _CHINESE_CONTEXT.search(text):
        return ()
    words = [word for word in list_words(remainder) if word not in _NON_TOPIC_WORDS]
    verbs = tuple(dict.fromkeys(map(resolve_verb, words)))
    is_list = len(words) <= 4 and not compile_pattern(r"[a-z] [a-z]").search(remainder.strip())
    if not words or None in verbs or not (len(verbs) == 1 or is_list):
        return ()
    return (words[0],) if len(verbs) == 1 else tuple(words)


def find_discussed_verb(text: str) -> VerbRequest | None:
    """Recognise a bare verb, or a question about forms of one verb, such as "goed or went"."""
    all_words = list_words(text)
    vocabulary = load_vocabulary()
    ignored_words = vocabulary.stop_words | vocabulary.instruction_words
    words = [word for word in all_words if word not in ignored_words and len(word) > 1]
    words = [word for word in words if word not in vocabulary.function_words] or all_words[:1]
    verb_sets = [{*find_base_forms(word), resolve_verb(word)} for word in words]
    verbs = set.intersection(*verb_sets) - {None} if verb_sets else set()
    if not verbs:
        return None
    misspelt_words = [word for word in words if not find_base_forms(word)]
    is_bare = len(all_words) == 1 and not has_chinese(text) and is_usually_verb(words[0])
    has_two_forms = len({word for word in all_words if verbs & set(find_base_forms(word))}) > 1
    has_subject = all_words[0] in {"i", "you", "he", "she", "it", "we", "they", "my", "the"}
    if has_subject or not (
        misspelt_words or is_bare or has_two_forms or _ASKS_FOR_FORM.search(text)
    ):
        return None
    word = (misspelt_words or words)[0]
    inflected_words = [item for item in misspelt_words or words if item not in verbs]
    forms = {guess_form(item) for item in inflected_words}
    return VerbRequest(
        (word if resolve_verb(word) in verbs else words[-1],),
        forms.pop() if len(forms) == 1 else FormName.ALL,
    )


def guess_form(word: str) -> FormName:
    suffixes = {"ing": FormName.PRESENT_PARTICIPLE, "ed": FormName.PAST, "s": FormName.THIRD_PERSON}
    return next((form for suffix, form in suffixes.items() if word.endswith(suffix)), FormName.ALL)


def is_usually_verb(word: str) -> bool:
    return look_up_word(word).is_mainly_verb or resolve_verb(word) in COMMON_VERBS
