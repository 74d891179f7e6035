"""Recognises a question about the forms of one verb."""

import re
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from grammar.inflection import MODALS, find_base_forms, is_known_verb
from grammar.lexicon import find_intended_verb, look_up_word
from grammar.tenses import Tense
from grammar.words import split_words
from grammar.words.verb_classes import COMMON_VERBS
from tutor.tense_names import TENSE_NAME, TENSE_OR_TIME_PATTERN, TENSE_PATTERN, parse_tense
from tutor.text import compile_pattern, has_chinese, join_patterns, list_words, normalize_text
from tutor.vocabulary import list_topic_words, load_vocabulary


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
    FormName.ALL: join_patterns(
        r"\b(?:three|3|all(?: the)?|verb) forms\b|\bforms(?= of)|\bv1\b|\bbase form\b",
        r"\b(?:what|which) verb\b|三態|三式|三[種個]形[態式]|變化|原形",
    ),
    FormName.PAST_PARTICIPLE: join_patterns(
        r"\b(?:past |(?<!present ))participle\b",
        r"\bp\.?p\b\.?|\bv3\b|\b(?:third|3rd) form\b|過去分詞",
    ),
    FormName.PRESENT_PARTICIPLE: join_patterns(
        r"\bpresent participle\b|-?\bing\b", r"現在分詞|(?<![在去來成])進行[式時]"
    ),
    FormName.THIRD_PERSON: join_patterns(
        r"\bhe\W+she\W+(?:or )?it\b|\b(?:third|3rd)[ -]person(?: singular)?\b",
        r"\b(?:with|for) s?he\b(?!\W+she)|配s?he\b",
        r"(?<!')-?\b(?:i?es|s)\b|第三(?:人稱|身)(?:單數)?|三單",
    ),
    FormName.PAST: join_patterns(
        r"\b(?:simple past|past(?: simple)?)(?: tense)?\b(?! (?:participle|perfect|cont|prog))",
        r"\byesterday form\b|\b(?:when|if) it(?:'?s| happened| was) yesterday\b",
        r"-?\bi?ed\b|\bv2\b|(?:簡單|一般)?過去(?:簡單)?[式時]",
    ),
}
_FORM_PATTERNS = {form: compile_pattern(name) for form, name in _FORM_NAMES.items()}
_FORM = join_patterns(*_FORM_NAMES.values(), TENSE_NAME, r"\b(?:future|present)\b")
_FORM_PATTERN = compile_pattern(_FORM)
_FORMS = rf"{_FORM}(?: form| tense)?(?:(?:,| and| or) (?:the )?{_FORM}(?: form)?)?"
_WORDS = (
    r"(?:the (?:verb|word) )?['\"]?(?:to (?=[a-z]))?(?P<words>[a-z]+(?:(?:, ?| and )[a-z]+){0,3})"
    r"(?: (?:up|down|on|off|out|away|(?:an?|the|my) [a-z]+))?['\"]?"
)
_END = (
    r"(?: (?:please|pl[sz]|thanks|thx|hop|again|in english))*"
    r"(?: *[?.!,=].*| (?:is it|or|why)\b.*)?$"
)
_START = r"(?:^|\b(?:spell|write|say|put|change|make|turn|what is|what'?s|does|do) )"
# "past tense of go"
_FORM_OF_WORD = compile_pattern(rf"{_FORMS} (?:of|for) {_WORDS}(?: is(?: it)?(?: \w+)?)?{_END}")
_EXPLICIT_REQUESTS = (
    # "add ing to run"
    compile_pattern(rf"\b(?:add(?:ing)?|put) (?:an? )?{_FORM} (?:to|on) {_WORDS}{_END}"),
    # "spell run with ing"
    compile_pattern(
        rf"{_START}{_WORDS} ?(?:\+|with|plus|add|in|into|to|->|have|need|take|end (?:in|with)) ?"
        rf"(?:the |an? )?{_FORMS}(?: or (?:just )?\w+| not \w+)?{_END}"
    ),
)
_TERSE_REQUESTS = (
    compile_pattern(rf"^(?:what is |what'?s )?{_WORDS}(?:'s)? {_FORMS}(?: is)?(?: what)?{_END}"),
    compile_pattern(rf"^(?:what is |what'?s )?(?:the )?(?:{_FORMS}:?|conjugate) {_WORDS}{_END}"),
)
_REGULARITY_REQUEST = compile_pattern(
    r"^is ['\"]?([a-z]+)['\"]? (?:an? )?(?:ir)?regular\b", r"^\"?([a-z]+)\"?[是係].{0,3}規則"
)
_SUFFIX_REQUEST = compile_pattern(
    r"^(?!.*\b(?:after|before|when to|(?:drop|remove|keep) (?:the )?e)\b).*\b"
    r"(?:(?:add|with|put|for|the)(?: an?)? (?:ed|ing)|(?:add|put)(?: an?)? e?s|(?:with|for) s?he"
    r"|spell|becomes?|happens to|of (?:what|which)|(?:what|which) verb|yesterday)\b"
)
_BEFORE_CHANGE = compile_pattern(
    r"\bdoes ['\"]?(?!it\b)([a-z]+)['\"]? (?:become|change to|turn into)\b"
)
_INFINITIVE_CHOICE = compile_pattern(r"\bing(?: or |定|還是)to\b|\bto(?: or |定|還是)ing\b")
_REWRITE_COMMAND = compile_pattern(r"(?:put|change|turn) (?:in ?to|to|in) .*[.:] ?[a-z]+ [a-z]")
_FORM_BEFORE_WORD = compile_pattern(rf"[^a-z]*{_FORM}")
_PERSON_CUE = compile_pattern(r"\b(?:he|she|third|3rd|verb)\b|人稱|第三身|三單|動詞")
_PATTERN_CUE = compile_pattern(r"\+|\bwith\b|加|base form|原形")
_CHINESE_VERB_REQUEST = compile_pattern(
    rf"(?:請問)?\"?(?P<verb>[^ -~]{{1,3}}?)\"?[的嘅]?(?:英文)?[的嘅]?(?P<form>{_FORM})"
)
_CHINESE_GUESS = compile_pattern(r"([a-z].*?)(?:係咪|係唔係|是不是|[是係])[a-z]+(?![a-z ])")
_CHINESE_CONTEXT = compile_pattern(
    "後面(?!加(?:e?s|ed)\\b)|前面|之後|否定|問句|提示|可以跟|配(?!s?he)"
)
_ADJACENT_WORDS = compile_pattern("[a-z] [a-z]")
_DOUBLING = r"\bdouble\b|\b(?:one|two|2) [a-z]'?s?\b|雙寫|[兩2]個[a-z]\b"
_ASKS_ABOUT_DOUBLING = compile_pattern(_DOUBLING)
_ASKS_FOR_FORM = compile_pattern(r"\b(?:spell|tense|add|change)\b|時態|[串拼變]", _DOUBLING)

_AUXILIARY_VERBS = split_words("be do have")
_INFLECTED_AUXILIARIES = split_words("am is are was were been has had does did")
_CHANGE_WORDS = split_words(
    "turn turns into become becomes change changes happens forget forgot end keep from"
)
_SPELLING_WORDS = split_words("add double drop e y i verb verbs tense form spelling or")
# Verbs that name the topic in "questions in the past tense" and "past tense rules".
_TOPIC_NOUNS = split_words(
    "questions question negative sentences sentence rules examples words mistakes"
)
_TOPIC_WORDS = _TOPIC_NOUNS | split_words(
    """rule example help explain practice test quiz exercise exercises use mean meaning structure
    form forms spelling spell please add double tense pronounce sound remember learn clue signal
    teach plans quarter half"""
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


def translate_chinese_verb(text: str) -> str:
    """Replace the verb of "吃的過去式" with its English."""
    match = _CHINESE_VERB_REQUEST.match(text)
    verb = index_chinese_verbs().get(match["verb"]) if match else None
    return f"{verb}的{match['form']}" if match and verb else text


@cache
def index_chinese_verbs() -> dict[str, str]:
    verbs = load_vocabulary().chinese_verbs.items()
    return {word: verb for verb, words in verbs for word in map(normalize_text, words.split())}


def parse_verb_request(text: str) -> VerbRequest | None:
    text = translate_chinese_verb(text)
    if match := _REGULARITY_REQUEST.match(text):
        return VerbRequest(((match[1] or match[2]).lower(),), FormName.ALL)
    if _INFINITIVE_CHOICE.search(text) or _REWRITE_COMMAND.match(text):
        return None
    if not _FORM_PATTERN.search(text) and not text.lower().startswith("conjugate"):
        return None
    words = find_words_in_chinese(text) if has_chinese(text) else find_words_in_english(text)
    if not words:
        return None
    forms = [form for form, name in _FORM_PATTERNS.items() if name.search(text)]
    is_noun_question = forms == [FormName.THIRD_PERSON] and not _PERSON_CUE.search(text)
    if is_noun_question and not is_usually_verb(words[0]):
        return None
    if words[0] in _INFLECTED_AUXILIARIES and _PATTERN_CUE.search(text):
        return None
    if forms:
        return VerbRequest(words, forms[0] if len(forms) == 1 else FormName.ALL)
    tense_name = TENSE_OR_TIME_PATTERN.search(text)
    return VerbRequest(words, FormName.ALL, parse_tense(tense_name[0]) if tense_name else None)


def find_words_in_english(text: str) -> tuple[str, ...]:
    words = match_words(_FORM_OF_WORD, text)
    if words and words[0] not in {"what", "which"} and (resolve_verb(words[0]) or " of " in text):
        return words
    for patterns, excluded_words in (
        (_EXPLICIT_REQUESTS, _TOPIC_NOUNS),
        (_TERSE_REQUESTS, _TOPIC_WORDS),
    ):
        for pattern in patterns:
            words = match_words(pattern, text)
            if words and resolve_verb(words[0]) and words[0] not in excluded_words:
                return words
    return find_verb_to_spell(text)


def find_verb_to_spell(text: str) -> tuple[str, ...]:
    """Recognise a loosely worded request, such as "how do you spell shop when you add ed"."""
    if not _SUFFIX_REQUEST.search(text):
        return ()
    if match := _BEFORE_CHANGE.search(text):
        return (match[1].lower(),) if resolve_verb(match[1].lower()) else ()
    words = [
        word for word in list_topic_words(_FORM_PATTERN.sub(" ", text)) if word not in _CHANGE_WORDS
    ]
    is_request = len(words) == 1 and words[0] not in _TOPIC_WORDS and resolve_verb(words[0])
    return (words[0],) if is_request else ()


def match_words(pattern: re.Pattern[str], text: str) -> tuple[str, ...]:
    """Return the words that `pattern` captures, unless they belong to the name of a tense."""
    match = pattern.search(text)
    if not match or any(
        name.start() <= match.start("words") < name.end() for name in TENSE_PATTERN.finditer(text)
    ):
        return ()
    return tuple(word for word in list_words(match["words"]) if word != "and")


def find_words_in_chinese(text: str) -> tuple[str, ...]:
    remainder, form_count = _FORM_PATTERN.subn(" ", text)
    if not form_count or _CHINESE_CONTEXT.search(text):
        return ()
    # In "see 的過去式是 seed 嗎", the word after 是 is the child's guess.
    remainder = _CHINESE_GUESS.sub(r"\1", remainder)
    words = [
        word for word in list_words(remainder) if word not in _SPELLING_WORDS and len(word) > 1
    ]
    verbs = tuple(dict.fromkeys(map(resolve_verb, words)))
    is_list = len(words) <= 4 and not _ADJACENT_WORDS.search(remainder.strip())
    if not words or None in verbs or not (len(verbs) == 1 or is_list):
        return ()
    if verbs[0] in _AUXILIARY_VERBS and _FORM_BEFORE_WORD.match(text):
        return ()
    return (words[0],) if len(verbs) == 1 else tuple(words)


def find_discussed_verb(text: str) -> VerbRequest | None:
    """Recognise a bare verb, or a question about forms of one verb, such as "goed or went"."""
    words = find_forms_of_one_verb(text) or find_lone_verb(text)
    if not words:
        return None
    words = [word for word in words if not find_base_forms(word)] or words
    forms = {guess_form(word) for word in words if not is_known_verb(word)}
    if not forms and _ASKS_ABOUT_DOUBLING.search(text):
        forms = {FormName.PRESENT_PARTICIPLE}
    word = next((word for word in words if not is_known_verb(word)), words[0])
    return VerbRequest((word,), forms.pop() if len(forms) == 1 else FormName.ALL)


def find_forms_of_one_verb(text: str) -> list[str]:
    """Return the words of `text` that are different forms of the same main verb."""
    words_by_verb = defaultdict(list)
    for word in dict.fromkeys(list_words(text)):
        # "planed" is a form of "plane", and also a misspelt form of "plan".
        stems = filter(is_known_verb, re.findall(r"^(\w+)(?:ed|ing)$", word))
        for verb in dict.fromkeys(
            filter(None, (*find_base_forms(word), resolve_verb(word), *stems))
        ):
            words_by_verb[verb].append(word)
    for verb, words in words_by_verb.items():
        if len(words) > 1 and (verb not in _AUXILIARY_VERBS or "done" in words):
            return [word for word in words if verb in (*find_base_forms(word), resolve_verb(word))]
    return []


def find_lone_verb(text: str) -> list[str]:
    """Return the one verb of a question that is only about it: "swim", "how to spell runing"."""
    all_words = list_words(text)
    words = list_topic_words(text) or [word for word in all_words if word not in _SPELLING_WORDS]
    if len(words) != 1 or not resolve_verb(words[0]):
        return []
    is_bare = len(all_words) == 1 and not has_chinese(text) and is_usually_verb(words[0])
    is_misspelt = not find_base_forms(words[0])
    return words if is_bare or is_misspelt or _ASKS_FOR_FORM.search(text) else []


def guess_form(word: str) -> FormName:
    suffixes = {"ing": FormName.PRESENT_PARTICIPLE, "ed": FormName.PAST, "s": FormName.THIRD_PERSON}
    return next((form for suffix, form in suffixes.items() if word.endswith(suffix)), FormName.ALL)


def is_usually_verb(word: str) -> bool:
    return look_up_word(word).is_mainly_verb or resolve_verb(word) in COMMON_VERBS
