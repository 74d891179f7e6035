"""Rewrites a sentence as a negative, a question, a statement or in another tense."""

from dataclasses import replace

from grammar.results import Rewrite
from grammar.rewriting import rewrite_sentence
from grammar.tenses import Form, Tense, get_tense
from tutor.computed.fragments import (
    THIS_SENTENCE,
    Request,
    find_main_group,
    is_short,
    parse_request,
    tidy_sentence,
)
from tutor.computed.wording import describe_mistakes, format_tense_name
from tutor.content import format_message
from tutor.notes import build_note_reply, get_tense_note_id, list_follow_ups, load_notes
from tutor.reply import Language, Reply, ReplyKind, format_example
from tutor.tense_names import TENSE_NAME, TENSE_OR_TIME_PATTERN, TIME_NAME, parse_tense
from tutor.text import compile_pattern, join_patterns

_FORM_NAMES = {
    Form.NEGATIVE: r"\bnegative\b|否定句?",
    Form.QUESTION: r"\b(?:yes.?(?:or )?no )?question\b|\binterrogative\b|(?:一般)?疑問句?|問句",
    Form.STATEMENT: r"\b(?:positive|affirmative|statement)\b|肯定句?|陳述句",
}
_FORM_PATTERNS = {form: compile_pattern(name) for form, name in _FORM_NAMES.items()}
TARGET = join_patterns(TENSE_NAME, TIME_NAME, *_FORM_NAMES.values())
_TARGETS = (
    rf"(?:an? |the )?(?P<target>{TARGET}(?:(?: and (?:an? )?| |的|嘅|[和同])?{TARGET})?)"
    r"(?: form| sentence| version)?"
)
_COMMAND = r"(?:change|turn|make|put|rewrite|convert|transform|write|say)"
_LEADING_COMMAND = compile_pattern(
    r"^(?:(?:can|could) (?:you|u) |how (?:do|can|would) (?:i|you|u|we) |how to |help me (?:to )?"
    r"|(?:i|we) (?:need|want|have) to |(?:my |the )?\w+ (?:says|said|wants me|told me) to "
    rf"|please |pl[sz] |hop,? |hi,? )*(?:{_COMMAND}|what is|what'?s)"
    r"(?: this(?= (?:i|he|she|we|they|you|my|the)\b))?(?: |$)"
)
_EXPLICIT_INSTRUCTIONS = (
    # "make it negative: ..."
    compile_pattern(
        rf"(?:\bhow (?:to|do (?:i|you)) )?"
        rf"\b{_COMMAND}(?: (?:{THIS_SENTENCE}|it))?(?: from (?:the )?{TARGET})?"
        rf"(?: (?:in ?to|to|in|as))? {_TARGETS}(?: (?:of|for|from))?"
    ),
    compile_pattern(rf"(?:[改轉變換寫][成做為作到返]?|用)(?:一[個句])?{_TARGETS}"),
    # "what is the negative of ..."
    compile_pattern(rf"(?:^|\b(?:what'?s|what is|wats?) ){_TARGETS}(?: (?:of|for)\b| ?:)"),
    compile_pattern(rf"(?:[的嘅]|(?<=[a-z.\"])(?=.{{2,7}}(?:怎|點[寫講改變]))){_TARGETS}"),
)
# "change ... negative"
_AFTER_COMMAND = compile_pattern(
    rf" (?:so (?:that )?it(?:'?s| is) )?(?:(?:in ?to|to|in|as) )?{_TARGETS}(?: pl\w+)?\W*$"
)
# "... in the past tense", with no command
_TRAILING_TARGET = compile_pattern(
    rf"(?: (?:in ?to|to|in|as) |[-=]+> ?|→ ?|\(){_TARGETS}(?: pl\w+)?\W*$"
)
_UNSUPPORTED_CHANGES = {
    note_id: compile_pattern(
        rf"(?:\b{_COMMAND}(?: \w+){{0,3}}|\b(?:in ?to|to|in the)|[改轉變換寫][成做為]?|用)"
        rf" ?(?:{name})"
    )
    for note_id, name in {
        "passive": r"(?:passive|active)(?: voice)?|[被主]動(?:語態|句|式)?",
        "reported-speech": r"(?:reported|indirect) speech|間接引語",
        "question-words": r"wh[ -]?questions?|特殊疑問句",
        "question-tags": r"question tag|tag question|附加問句|反意疑問句",
        "going-to": r"(?<=with |sing )['\"]?(?:be )?going to|(?<=用)(?:be )?going to",
    }.items()
}
_ASPECT_NAME = compile_pattern("simple|perfect|continuous|progressive|簡單|一般|完成|進行")
_WHY_QUESTION = compile_pattern(r"why\b|點解|為甚麼")
_QUESTION_WORD = compile_pattern(r"(?:wh\w+|how|do|does|can|is|are|should)\b")


def list_named_forms(text: str) -> list[Form]:
    return [form for form, name in _FORM_PATTERNS.items() if name.search(text)]


def parse_rewrite_request(text: str) -> Request | None:
    if _WHY_QUESTION.match(text):
        return None
    requests = (parse_request(text, instruction) for instruction in _EXPLICIT_INSTRUCTIONS)
    request = next(filter(None, requests), None)
    if request:
        return None if request.sentence.lower().startswith(("how do", "how to")) else request
    if command := _LEADING_COMMAND.match(text):
        return parse_request(text[command.end() :], _AFTER_COMMAND)
    return None if _QUESTION_WORD.match(text) else parse_request(text, _TRAILING_TARGET)


def find_unsupported_change(text: str) -> str | None:
    """Return the id of the note on a change that `text` asks for and rewrite_sentence lacks."""
    for note_id, pattern in _UNSUPPORTED_CHANGES.items():
        request = parse_request(text, pattern)
        group = (
            find_main_group(request.sentence) if request and is_short(request.sentence) else None
        )
        if group and group.subject:
            return note_id
    return None


def answer_rewrite_request(text: str, language: Language) -> Reply | None:
    if note_id := find_unsupported_change(text):
        reply = build_note_reply(load_notes()[note_id], language)
        return replace(
            reply, answer=f"{format_message(language, 'rewriteUnsupported')}\n{reply.answer}"
        )
    request = parse_rewrite_request(text)
    if not request:
        return None
    target = request.match["target"]
    tense_name = TENSE_OR_TIME_PATTERN.search(target)
    tense = parse_tense(tense_name[0]) if tense_name else None
    forms: list[Form | None] = [*list_named_forms(target)] or [None]
    form = forms[0]
    sentence = _LEADING_COMMAND.sub("", request.sentence)
    if is_short(sentence):
        is_time_only = not _ASPECT_NAME.search(target)
        if tense and is_time_only and (group := find_main_group(sentence)) and group.tense:
            # "In the past" names only a time, so "is running" becomes "was running".
            is_continuous = group.tense.is_continuous and not group.is_going_to
            tense = get_tense(tense.time, is_perfect=False, is_continuous=is_continuous)
        replies = [
            build_rewrite_reply(rewrite, item, tense, language)
            for item in forms
            if (rewrite := rewrite_sentence(sentence, form=item, tense=tense))
        ]
        if replies:
            lines = (line for reply in replies for line in reply.answer.splitlines())
            return replace(replies[0], answer="\n".join(dict.fromkeys(lines)))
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
        lines.append(describe_form_change(rewrite, form, language))
    if rewrite.removed_time_expression:
        lines.append(
            format_message(language, "rewrite.removedTime", time=rewrite.removed_time_expression)
        )
    if rewrite.mistakes:
        lines.append(format_message(language, "rewrite.alsoFixed"))
        lines += describe_mistakes(rewrite.mistakes, language)
    follow_ups = list_follow_ups(language, *list_note_ids(form, target.tense))
    return Reply("\n".join(lines), "rule:rewrite", tense_id=target.tense, follow_ups=follow_ups)


def describe_form_change(rewrite: Rewrite, form: Form, language: Language) -> str:
    auxiliary = "".join(rewrite.target.auxiliaries[:1])
    has_do = form is not Form.STATEMENT and auxiliary in {"do", "does", "did"}
    key = f"rewrite.{form}{'WithDo' if has_do else ''}"
    return format_message(language, key, auxiliary=auxiliary, verb=rewrite.target.verb)


def list_note_ids(form: Form | None, tense: Tense | None) -> list[str]:
    form_note_ids = ["questions" if form is Form.QUESTION else "negatives"] if form else []
    return form_note_ids + ([get_tense_note_id(tense)] if tense else [])
