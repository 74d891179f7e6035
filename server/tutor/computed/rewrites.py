"""Rewrites a sentence as a negative, a question, a statement or in another tense."""

from grammar.results import Rewrite
from grammar.rewriting import rewrite_sentence
from grammar.tenses import Form, Tense
from tutor.computed.fragments import find_main_group, parse_request, tidy_sentence
from tutor.computed.tenses import THIS_SENTENCE
from tutor.computed.wording import MAX_MISTAKE_COUNT, describe_mistake, format_tense_name
from tutor.content import format_message
from tutor.notes import get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, ReplyKind, format_example
from tutor.tense_names import TENSE_NAME, TENSE_OR_TIME_PATTERN, TIME_NAME, parse_tense
from tutor.text import compile_pattern

_FORM_NAMES = {
    Form.NEGATIVE: r"\bnegative\b|否定",
    Form.QUESTION: r"\b(?:yes.?(?:or )?no )?question\b|\binterrogative\b|(?:一般)?疑問|問(?=句)",
    Form.STATEMENT: r"\b(?:positive|affirmative|statement)\b|肯定|陳述",
}
_TARGET = f"(?:{TENSE_NAME}|{TIME_NAME}|{'|'.join(_FORM_NAMES.values())})"
_TARGETS = (
    rf"(?:an? |the )?(?P<target>{_TARGET}(?:[ 的嘅句]?{_TARGET})?)(?: form| sentence| version)?"
)
_COMMAND = r"(?:change|turn|make|put|rewrite|convert|transform|write|say)"
_INSTRUCTIONS = (
    compile_pattern(
        rf"\b{_COMMAND}(?: (?:{THIS_SENTENCE}|it))?(?: from (?:the )?{_TARGET})?(?: (?:in ?to|to|in|as))? "
        rf"{_TARGETS}(?: (?:of|for|from))?"
    ),
    compile_pattern(rf"(?:[改轉變換寫][成做為作到返]?|用)(?:一[個句])?{_TARGETS}"),
    compile_pattern(rf"(?:^|\b(?:what'?s|what is|wats?) ){_TARGETS}(?: (?:of|for)\b| ?:)"),
    compile_pattern(rf"[的嘅]{_TARGETS}"),
    compile_pattern(rf"(?: (?:in ?to|to|in|as) |[-=]+> ?|→ ?|\(){_TARGETS}(?: pl\w+)?\W*$"),
)
_LEADING_COMMAND = compile_pattern(
    rf"^(?:(?:can|could) (?:you|u) |how (?:do|can) (?:i|you|u|we) |how to |help me (?:to )?|please |pl[sz] )*"
    rf"(?:{_COMMAND}|what is|what'?s)(?: this(?= (?:i|he|she|we|they|you|my|the)\b))? "
)
_BARE_TARGET = compile_pattern(
    r"(?<!into)(?<!to)(?<!in)(?<!as)(?<! a)( negative| positive| a question)(\W*)$"
)
_WHY_QUESTION = compile_pattern(r"\bwhy\b|點解|為甚麼|(?:可唔可以|可不可以|能不能|要不要|使唔使)用")


def answer_rewrite_request(text: str, language: Language) -> Reply | None:
    if _WHY_QUESTION.match(text):
        return None
    if _LEADING_COMMAND.match(text):
        text = _BARE_TARGET.sub(r" into\1\2", text)
    requests = (parse_request(text, instruction) for instruction in _INSTRUCTIONS)
    request = next(filter(None, requests), None)
    if not request:
        return None
    target = request.match["target"]
    tense_name = TENSE_OR_TIME_PATTERN.search(target)
    tense = parse_tense(tense_name[0]) if tense_name else None
    form = next(
        (form for form, name in _FORM_NAMES.items() if compile_pattern(name).search(target + "句")),
        None,
    )
    sentence = _LEADING_COMMAND.sub("", request.sentence)
    if _LEADING_COMMAND.match(sentence + " x") or compile_pattern(r"how (?:do|can|to)\b").match(
        sentence
    ):
        return None
    if rewrite := rewrite_sentence(sentence, form=form, tense=tense):
        return build_rewrite_reply(rewrite, form, tense, language)
    group = find_main_group(sentence)
    if not group or not group.subject or group.form is Form.QUESTION:
        return None
    follow_ups = list_follow_ups(language, *list_note_ids(form, tense))
    answer = format_message(language, "rewriteUnsure")
    return Reply(answer, "rule:rewrite", ReplyKind.UNKNOWN, follow_ups=follow_ups)


def build_rewrite_reply(
    rewrite: Rewrite, form: Form | None, tense: Tense | None, language: Language
) -> Reply:
    source, target = rewrite.source, rewrite.target
    lines = [format_message(language, "rewritten"), format_example(tidy_sentence(rewrite.sentence))]
    if tense:
        key = "rewrite.sameTense" if source.tense is tense else "rewrite.tense"
        lines.append(
            format_message(
                language,
                key,
                tense=format_tense_name(tense, language),
                source=source.text,
                target=target.text,
            )
        )
    if form and form is not source.form:
        has_do = target.auxiliaries[:1] in {("do",), ("does",), ("did",)}
        lines.append(
            format_message(
                language,
                f"rewrite.{form}{'WithDo' if has_do else ''}",
                auxiliary="".join(target.auxiliaries[:1]),
                verb=target.verb,
            )
        )
    if rewrite.removed_time_expression:
        lines.append(
            format_message(language, "rewrite.removedTime", time=rewrite.removed_time_expression)
        )
    if rewrite.mistakes:
        lines.append(format_message(language, "rewrite.alsoFixed"))
        lines += [describe_mistake(item, language) for item in rewrite.mistakes[:MAX_MISTAKE_COUNT]]
    follow_ups = list_follow_ups(language, *list_note_ids(form, target.tense))
    return Reply("\n".join(lines), "rule:rewrite", tense_id=target.tense, follow_ups=follow_ups)


def list_note_ids(form: Form | None, tense: Tense | None) -> list[str]:
    form_note_ids = ["questions" if form is Form.QUESTION else "negatives"] if form else []
    return form_note_ids + ([get_tense_note_id(tense)] if tense else [])
