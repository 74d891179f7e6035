"""Names the tense of a sentence, and compares two tenses."""

from grammar.analysis import find_verb_groups
from grammar.checking import check_sentence
from grammar.conjugation import conjugate_verb
from grammar.results import CheckResult, Rule, VerbGroup
from grammar.tenses import Person, Tense, Time
from tutor.computed.fragments import (
    THIS_SENTENCE,
    add_default_subject,
    parse_request,
    tidy_sentence,
)
from tutor.computed.verb_requests import is_usually_verb
from tutor.computed.wording import describe_corrections, format_tense_name
from tutor.content import format_message
from tutor.notes import build_note_reply, find_comparison_note, get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, format_example
from tutor.tense_names import TENSE_NAME, find_tenses
from tutor.text import CHINESE_CHARACTER, compile_pattern, list_words

MAX_OTHER_GROUP_COUNT = 2
# "Last week" and "many times" are time clues to ask about, although they parse as clauses.
MIN_UNAMBIGUOUS_LENGTH = 3
_WHICH_TENSE = r"\b(?:wh?at|wh?ich|whats|what's)(?: is)?(?: the| kind of| type of)? tenses?"
_INSTRUCTION = compile_pattern(
    rf"{_WHICH_TENSE} [a-z ]{{0,20}}(?:when|if) (?:i|you|u|we) (?:say|write)\b",
    # "what tense is this: ...", but not "what tense is used for habits"
    rf"{_WHICH_TENSE} (?:is|are|of|in|was|for(?= (?:this|i|he|she|we|they)\b| ?[:\"]))"
    rf"(?: used in)?(?: {THIS_SENTENCE})?(?: in(?=\W*$|\W*:))?"
    r"(?! (?:used|for|best|right|correct|needed|it for)\b)",
    rf"{_WHICH_TENSE}(?: it is| this is)?(?= *(?:$|[,.:?!\-\"\0])| (?:i|he|she|we|they)\b)",
    r"\b(?:this )?(?:is|are) (?:in )?(?:what|which|a) tense\b(?: which one)?",
    rf"\b(?:name|identify|find|tell me) the tense(?: (?:of|in))?(?: {THIS_SENTENCE})?",
    rf"^tense(?: (?:of|for)\b(?: {THIS_SENTENCE})?| ?:)",
    r"(?<=[.?!,\"-]) ?tense\W*$",
    rf"\bis (?:this|it|that)(?: in)?(?: the)? {TENSE_NAME}(?: or (?:the )?{TENSE_NAME})?",
    r"(?:甚麼|咩|乜嘢?|邊個|邊種|哪一?[個種]|啥)(?:時態|時式|tense|式)|[的嘅]時態",
    rf"(?:是不是|係咪|係唔係|是|係|點解用|為甚麼用){TENSE_NAME}",
)
_INDIRECT_QUESTION = compile_pattern(rf"^.*{_WHICH_TENSE} (?!is\b)(.+ .+) is(?: in)?\W*$")
_DELIMITER = compile_pattern(r"[\":]", CHINESE_CHARACTER)
_YES_NO_QUESTION = compile_pattern(
    rf"^(?:why )?is (?!this |it |that )(.+?) (?:in )?(?:the )?{TENSE_NAME}(?: or .*)?\W*$"
)


def answer_tense_request(text: str, language: Language) -> Reply | None:
    text = _INDIRECT_QUESTION.sub(r"which tense: \1", text)
    request = parse_request(_YES_NO_QUESTION.sub(r"which tense: \1", text), _INSTRUCTION)
    if not request:
        return None
    sentence = add_default_subject(request.sentence)
    result = check_sentence(sentence)
    if not result.verb_groups:
        return None
    group = result.verb_groups[0]
    is_short = len(list_words(sentence)) < MIN_UNAMBIGUOUS_LENGTH
    if is_short and not (group.subject and is_usually_verb(group.main_word)):
        return None
    has_no_verb = any(mistake.rule is Rule.MISSING_BE for mistake in result.mistakes)
    if (has_no_verb or not group.subject) and not _DELIMITER.search(text):
        return None
    return describe_tense(sentence, result, language)


def describe_tense(sentence: str, result: CheckResult, language: Language) -> Reply | None:
    """Explain the tense of `sentence`, or of its correction if `result` has a verified one."""
    is_corrected = result.is_correction_verified
    is_partly_corrected = result.mistakes and not is_corrected
    groups = find_verb_groups(sentence) if is_partly_corrected else result.verb_groups
    if not groups:
        return None
    main_group, *other_groups = groups
    if is_corrected:
        lines = describe_corrections(result, language, heading_key="fixFirst")
    else:
        lines = [format_example(tidy_sentence(sentence))]
    lines += describe_group(main_group, language)
    lines += [
        format_message(
            language, "otherGroup", group=group.text, tense=format_tense_name(group.tense, language)
        )
        for group in other_groups[:MAX_OTHER_GROUP_COUNT]
        if group.tense and group.is_certain and not group.is_going_to
    ]
    tense = main_group.tense
    note_ids = (get_tense_note_id(tense), "choose-tense") if tense else ("modals", "imperatives")
    return Reply(
        "\n".join(lines),
        "rule:tense",
        tense_id=tense,
        follow_ups=list_follow_ups(language, *note_ids),
    )


def describe_group(group: VerbGroup, language: Language) -> list[str]:
    if not group.tense and not group.is_certain:
        return [format_message(language, "tenseUnsure")]
    if not group.tense:
        key = "modalGroup" if group.modal else "imperativeGroup"
        return [format_message(language, key, group=group.text, modal=group.modal)]
    tense_name = format_tense_name(group.tense, language)
    if group.is_going_to and group.is_certain:
        time = Time.PAST if group.tense.time is Time.PAST else Time.PRESENT
        return [format_message(language, f"goingToGroup.{time}", tense=tense_name)]
    key = "tenseName" if group.is_certain else "probableTenseName"
    lines = [format_message(language, key, tense=tense_name)]
    if not group.is_certain:
        return lines
    if group.is_passive:
        lines.append(format_message(language, "passiveGroup", group=group.text))
    elif group.verb == "be" and not group.auxiliaries:
        lines.append(format_message(language, f"beGroup.{group.tense.time}", group=group.text))
    elif group.auxiliaries[:1] in {("do",), ("does",), ("did",)}:
        lines.append(format_message(language, f"doGroup.{group.tense.time}", group=group.text))
    else:
        pattern = format_message(language, f"pattern.{group.tense}")
        lines.append(format_message(language, "tenseClue", group=group.text, pattern=pattern))
    use = format_message(language, f"use.{group.tense}")
    return [*lines, format_message(language, "tenseUse", use=use)]


def answer_tense_comparison(text: str, language: Language) -> Reply | None:
    tenses = find_tenses(text)
    return compare_tenses(tenses[0], tenses[1], language) if len(tenses) == 2 else None


def compare_tenses(first: Tense, second: Tense, language: Language) -> Reply:
    if note := find_comparison_note(first, second):
        return build_note_reply(note, language)
    lines = []
    for tense in (first, second):
        lines.append(summarize_tense(tense, language))
        verb_group = conjugate_verb("Hop", Person.HE, "play", tense).verb_groups[0]
        lines.append(format_example(f"Hop **{verb_group}** football."))
    follow_ups = list_follow_ups(language, get_tense_note_id(first), get_tense_note_id(second))
    return Reply("\n".join(lines), "rule:comparison", tense_id=first, follow_ups=follow_ups)


def summarize_tense(tense: Tense, language: Language) -> str:
    return format_message(
        language,
        "tenseSummary",
        tense=format_tense_name(tense, language),
        pattern=format_message(language, f"pattern.{tense}"),
        use=format_message(language, f"use.{tense}"),
    )
