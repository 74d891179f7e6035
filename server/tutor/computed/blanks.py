"""Fills the blanks of a homework sentence."""

import re

from grammar.blanks import fill_blanks
from grammar.lexicon import Tag, look_up_word
from grammar.parsing.articles import is_superlative
from grammar.results import BlankAnswer, BlankReason, BlankResult
from grammar.tenses import Tense
from grammar.tokens import tokenize_text
from tutor.computed.fragments import is_short, list_fragments, list_quotations, tidy_sentence
from tutor.computed.word_blanks import fill_word_blank
from tutor.computed.wording import format_tense_name
from tutor.computed.words import describe_article, describe_degrees, describe_plural, find_adjective
from tutor.content import format_message
from tutor.notes import build_note_reply, get_tense_note_id, list_follow_ups, load_notes
from tutor.reply import Language, Reply, format_example
from tutor.tense_names import TENSE_NAME, find_tenses
from tutor.text import compile_pattern, list_words

MAX_ALTERNATIVE_COUNT = 2
MAX_WORD_COUNT = 35
_BLANK = compile_pattern(r"_|\([a-z' ,/]+\)|\b(?!yes|he\b|she\b|and\b)[a-z\']+ ?/ ?[a-z]")
_GAP = compile_pattern(
    r"_+|(?:\.{3,}|-{2,}|(?<!the )\bblank\b(?!.*_)|\( *\)|\?{2,})(?= ?\(| [a-z]+ )"
)
_INSTRUCTION = compile_pattern(
    rf"\(?(?:\b(?:use|using|in|with) )?(?:the )?{TENSE_NAME}\)?",
    r"\b(?:fill in|complete)(?: (?:the|this))?(?: (?:blanks?|gaps?|sentence))?\b",
    r"\b(?:(?:what'?s|what is) )?the answer(?: (?:to|for))?\b",
    r"\bwhat (?:goes|(?:do|should) i (?:put|write|fill))(?: (?:in the (?:blank|gap)|here|in))?",
    r"^(?:please |pls |can (?:you|u) )?help(?: me)?(?: with)?(?: this| my homework)?\b",
    r"^(?:homework|hw|which one)\b|\bchoose\b(?= *:)",
    r"\b(?:help(?: me)?|which one|how to do)\W*$",
    r"(?<=[.?!] )(?:is it|should i use|do i use)\b",
    r"(?<=[.?!] )(?:why|how|i think|i put|i wrote|my answer)\b[^_]*$",
)
_UNSEPARATED_CHOICES = compile_pattern(r"(?: (?:in|on|at)){3}\W*$")
_HINT = compile_pattern(r"\([a-z' ]+\)")
_BRACKETED_CHOICES = compile_pattern(r" ?\(([^()]+[/,][^()]+)\)")
_GAP_FOR_BE = compile_pattern(
    r"(?P<certain>\bthere ___|___ (?:i|you|s?he|we|they) \w{2,}ing\b)"
    r"|(?<=\w )(?<!n't )(?<!not )___ "
    r"(?:very |an? (?=(?P<person>teacher|student|doctor|nurse|boy|girl|pupil)))?"
    r"(?P<word>[a-z]+)(?P<next> (?!yesterday|today|now|last|and|because)[a-z])?"
)
_ARTICLE_BLANK = compile_pattern(r"_ +(?:\([^()]*\) *)?([a-z]+)")
_DEGREE_BLANK = compile_pattern(
    r"\(([a-z]+)\)[_ ]* than\b", r"\bthe [_ ]*\(([a-z]+)\)[_ ]* (?:\w+ )?(?:in|of)\b"
)
_PLURAL_BLANK = compile_pattern(
    r"\b(?:are|were|have|has|see|saw|bought) "
    r"(?:two|three|four|five|six|seven|eight|nine|ten|many|[2-9]) [_ ]*\(([a-z]+)\)"
)
_OPTION = r"[a-z']+(?: [a-z']+){0,2}?"
_OPTION_SEPARATOR = r"(?:,| ?/ ?| or |還是|定係?|或)"
_OPTION_SEPARATOR_PATTERN = compile_pattern(_OPTION_SEPARATOR)
_LETTERED_OPTION = compile_pattern(
    rf"(?:^|(?<=[ ,:.?]))\(?[a-d][.)] ?({_OPTION})(?=[ ,]+\(?[a-d][.)]|[ ,.?]*(?:$|[^ -~]))"
)
_TRAILING_OPTIONS = compile_pattern(
    rf"(?:(?<=[.?!:,])|(?<=[^ -~])) ?({_OPTION}(?:{_OPTION_SEPARATOR} ?{_OPTION}){{1,3}})"
    r"[ ?.]*(?:[^ -~].*)?$",
    r" ([a-z']+(?:(?: or | ?/ ?|還是|定係?)[a-z']+)+)[ ?.]*$",
)


def has_blank(text: str) -> bool:
    """A long text with a bracketed hint counts, so that it is not parsed again as a request."""
    return "_" in text or (not is_short(text) and _HINT.search(text) is not None)


def list_choices(text: str) -> list[str]:
    """Return the choices offered for a blank, in brackets or after the sentence."""
    bracketed = _BRACKETED_CHOICES.search(text)
    return re.split("[/,]", bracketed[1]) if bracketed else split_options(text)[1]


def answer_blank_request(text: str, language: Language) -> Reply | None:
    text = _UNSEPARATED_CHOICES.sub(" (in/on/at)", _GAP.sub(" ___ ", text))
    if not _BLANK.search(text):
        return None
    if reply := answer_word_blank(text, language):
        return reply
    tenses = find_tenses(text)
    exercise, options = split_options(_INSTRUCTION.sub(":", text))
    fragments = list_quotations(exercise) + list_fragments(exercise)
    sentence = next((fragment for fragment in fragments if _BLANK.search(fragment)), None)
    if not sentence or len(list_words(sentence)) > MAX_WORD_COUNT:
        return None
    sentence = re.sub(r" +(?=[ .,?!])", "", sentence)
    if sentence.count("___") == 1 and not _HINT.search(sentence):
        choices = {choice.strip().lower() for choice in list_choices(text)}
        if reply := fill_word_blank(_BRACKETED_CHOICES.sub("", sentence), choices, language):
            return reply
        if not choices:
            sentence = _GAP_FOR_BE.sub(add_be_hint, sentence)
    result = fill_blanks(sentence, options=options, tense=tenses[0] if len(tenses) == 1 else None)
    return build_blank_reply(result, language) if result else None


def add_be_hint(match: re.Match[str]) -> str:
    """Treat a gap with no hint as "be" after "there", or before a job or a lone adjective."""
    tags = look_up_word((match["word"] or "").lower()).tags
    is_adjective = tags.get(Tag.ADJECTIVE) == 0 and not match["next"]
    is_be = match["certain"] or match["person"] or is_adjective
    return match[0].replace("___", "___ (be)") if is_be else match[0]


def answer_word_blank(text: str, language: Language) -> Reply | None:
    """Answer a blank for an article, an adjective before "than", or a noun after a number."""
    choices = {choice.strip().lower() for choice in list_choices(text)}
    if choices == {"a", "an"} and (match := _ARTICLE_BLANK.search(text)):
        if is_superlative(tokenize_text(match[1].lower())[0]):
            return build_note_reply(load_notes()["superlatives"], language)
        return describe_article(match[1].lower(), language)
    if (match := _DEGREE_BLANK.search(text)) and (
        adjective := find_adjective((match[1] or match[2]).lower())
    ):
        return describe_degrees(adjective, language)
    if match := _PLURAL_BLANK.search(text):
        return describe_plural(match[1].lower(), language)
    return None


def split_options(text: str) -> tuple[str, list[str]]:
    """Separate choices written after the sentence: "A. go B. goes" or "go or goes"."""
    lettered_options = _LETTERED_OPTION.findall(text)
    if len(lettered_options) > 1:
        return _LETTERED_OPTION.sub("", text), lettered_options
    match = _TRAILING_OPTIONS.search(text)
    if match and "_" in text[: match.start()] and "(" not in text:
        options = _OPTION_SEPARATOR_PATTERN.split(match[1] or match[2])
        return text[: match.start()], [option.strip() for option in options]
    return text, []


def build_blank_reply(result: BlankResult, language: Language) -> Reply:
    heading = format_message(language, "blankFilled" if result.is_certain else "blankAmbiguous")
    lines = [heading, format_example(tidy_sentence(result.sentence))]
    for answer in result.answers:
        lines += describe_answer(answer, language)
    tense = result.answers[0].tense if result.is_certain else None
    note_ids = (get_tense_note_id(tense), "signal-words") if tense else ("choose-tense",)
    follow_ups = list_follow_ups(language, *note_ids)
    return Reply("\n".join(lines), "rule:blank", tense_id=tense, follow_ups=follow_ups)


def describe_answer(answer: BlankAnswer, language: Language) -> list[str]:
    if answer.reason is BlankReason.AMBIGUOUS:
        choices = [(answer.text, answer.tense), *answer.alternatives[:MAX_ALTERNATIVE_COUNT]]
        return [describe_choice(text, tense, language) for text, tense in choices]
    tense_name = format_tense_name(answer.tense, language) if answer.tense else ""
    values = {"answer": answer.text, "trigger": answer.trigger, "subject": answer.subject}
    lines = [format_message(language, f"blank.{answer.reason}", tense=tense_name, **values)]
    has_subject = answer.subject.lower() not in {"", "there"}
    is_agreeing = answer.tense and has_subject and answer.reason is not BlankReason.AFTER_WORD
    if is_agreeing:
        lines.append(format_message(language, "blank.subject", **values))
    for text, _ in answer.alternatives[:1]:
        lines.append(format_message(language, "blank.alsoPossible", answer=text))
    return lines


def describe_choice(text: str, tense: Tense | None, language: Language) -> str:
    if not tense:
        return f"**{text}**"
    return format_message(
        language, "blank.choice", answer=text, use=format_message(language, f"use.{tense}")
    )
