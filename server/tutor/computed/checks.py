"""Checks a sentence, and chooses between two ways of saying something."""

from dataclasses import replace

from grammar.checking import check_sentence
from grammar.results import CheckResult, Rule, Verdict
from tutor.computed.fragments import (
    add_default_subject,
    is_sentence_candidate,
    list_fragments,
    parse_request,
    tidy_sentence,
)
from tutor.computed.tenses import THIS_SENTENCE, compare_tenses
from tutor.computed.wording import describe_corrections, format_tense_name
from tutor.content import format_message
from tutor.notes import get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, ReplyKind, format_example
from tutor.text import compile_pattern, list_words

_JUDGEMENT = (
    r"(?:grammatically )?(?:right|correct|ok(?:ay)?|wrong|incorrect|good english|grammatical|fine)"
    r"(?: or (?:not|wrong|right|no))?"
)
_WHY_NOT = r"(?<!how )(?<!when )\b(?:why )?(?:can'?t|cannot|can|could|do|don'?t) (?:i|we|you|u) (?:not )?(?:say|write)\b"
_INSTRUCTION = compile_pattern(
    rf"\b(?:why )?is (?:this|it|that|my)(?: sentence| grammar| answer| one| english)? {_JUDGEMENT}\b"
    rf"(?: (?:to (?:say|write)|if i (?:say|write)))?|{_WHY_NOT}"
    rf"|(?:^|(?<=[.?!,] )|(?<=please )|(?<=pls )|(?<=you )|(?<=u )|(?<=me )|(?<=hop ))(?:grammar )?(?:check|correct|fix|proofread)\b"
    rf"(?: (?:if|my grammar|my english|my homework|grammar|sentence|{THIS_SENTENCE}))?"
    rf"|\b(?:what'?s|what is|anything|is (?:there )?(?:some|any)thing) wrong(?: (?:with|in|here))?(?: {THIS_SENTENCE})?"
    rf"|\b(?:find|spot|are there|is there|any|where is|what is)(?: the| a| any)? (?:mistakes?|errors?)(?: in)?(?: {THIS_SENTENCE})?"
    rf"|\b(?:did i (?:get|write|say) (?:it|this) right|am i (?:right|correct)|does this make sense|right or wrong|correct or (?:not|wrong))\b"
    rf"|(?<=[\"'.,]) ?(?:is )?{_JUDGEMENT}\W*$| (?:is )?(?:correct|right|ok) ?\?+$| is (?:wrong|correct) why\W*$"
    r"|對[嗎不吧]|啱|[有冇沒無]錯|錯[在喺了咗嗎]|正確|檢查|改正|改錯|得唔得|有[冇沒]?有?問題|可以嗎|ok嗎|通順|係咪錯|[是係]錯"
    r"|可以(?:這樣|咁)?[講說寫]|不能[說寫]|唔[講寫]得|幫我(?:睇|看|改)"
)
_ENCLOSED_SENTENCE = compile_pattern(
    rf"^(?:why )?is (?!(?:this|it|that|my \w+) {_JUDGEMENT})(.+ .+?) {_JUDGEMENT}\W*$"
)
_ALTERNATIVE_SEPARATOR = compile_pattern(
    r",? \b(?:or|vs\.?|versus|(?:and |but )?not|instead of)\b |還是|定係?|或者?|而?不是|而?唔係"
)
_PAIR_SEPARATOR = compile_pattern(r",? \band\b |[同跟和與]")
_COMPARISON_CUE = compile_pattern(r"differen|\bsame\b|分別|區別|差|不同|唔同|一樣|邊[句個]|哪")
_COMPARISON_FILLER = compile_pattern(
    rf"\b(?:(?:what'?s|what is|wats?|i don'?t (?:k?now?|get|understand)) )?(?:the )?differen(?:ce|t)(?: between)?\b"
    rf"|\bwhich (?:one |sentence )?is (?:{_JUDGEMENT}|better)|\bwhich one\b|\bsame or not\b"
    rf"|\b(?:why )?(?:(?:do|should) (?:i|we|you) (?:say|write)|is it)\b(?= \w+ \w+)"
)
_QUESTION_START = compile_pattern(
    r"(?:wh?at|whats|who|where|when|why|which|how|do|does|did|is|are|can|could|will|should|have)\b"
)

RULE_NOTE_IDS = {
    Rule.THIRD_PERSON_S: "third-person-s",
    Rule.NO_THIRD_PERSON_S: "third-person-s",
    Rule.FINISHED_TIME: "perfect-finished-time",
    Rule.FOR_WITH_DURATION: "since-for",
    Rule.PERFECT_WITH_SINCE: "since-for",
    Rule.STATIVE_VERB: "stative-verbs",
    Rule.IRREGULAR_FORM: "irregular-verbs",
    Rule.BASE_AFTER_DO: "did-base-verb",
    Rule.BASE_AFTER_MODAL: "modal-base-verb",
    Rule.BASE_AFTER_TO: "infinitives",
    Rule.PARTICIPLE_AFTER_HAVE: "past-participle",
    Rule.WRONG_AUXILIARY: "be-vs-do",
    Rule.NEGATION: "negatives",
    Rule.QUESTION_ORDER: "questions",
    Rule.THERE_BE: "there-is-vs-have",
    Rule.ARTICLE_SOUND: "a-an",
    Rule.PLURAL_NOUN: "plurals",
}


def answer_check_request(text: str, language: Language) -> Reply | None:
    request = parse_request(_ENCLOSED_SENTENCE.sub(r"check: \1", text), _INSTRUCTION)
    if not request:
        return None
    result = check_sentence(request.sentence)
    is_topic_question = compile_pattern(_WHY_NOT).match(request.match[0])
    if is_topic_question and result.verdict is Verdict.UNSURE:
        return None
    return build_check_reply(request.sentence, result, language)


def build_check_reply(sentence: str, result: CheckResult, language: Language) -> Reply:
    tense = result.verb_groups[0].tense if result.verb_groups else None
    note_ids = [RULE_NOTE_IDS[item.rule] for item in result.mistakes if item.rule in RULE_NOTE_IDS]
    note_ids.append(get_tense_note_id(tense) if tense else "what-is-sentence")
    follow_ups = list_follow_ups(language, *dict.fromkeys(note_ids))
    if result.verdict is Verdict.UNSURE:
        answer = format_message(language, "checkUnsure")
        return Reply(answer, "rule:check", ReplyKind.UNKNOWN, follow_ups=follow_ups)
    if result.verdict is Verdict.INCORRECT:
        lines = describe_corrections(result, language, heading_key="incorrect")
        source_id = f"rule:check.{result.mistakes[0].rule}"
    else:
        lines = [format_message(language, "correct"), format_example(tidy_sentence(sentence))]
        group = result.verb_groups[0]
        values = {"group": group.text, "subject": group.subject, "time": group.time_expression}
        if group.subject:
            lines.append(format_message(language, "verified.subject", **values))
        if tense and not group.is_going_to:
            lines.append(
                format_message(language, "tenseName", tense=format_tense_name(tense, language))
            )
        lines.append(format_message(language, "checkScope"))
        source_id = "rule:check"
    return Reply(
        "\n".join(lines), source_id, tense_id=tense, verdict=result.verdict, follow_ups=follow_ups
    )


def answer_alternatives(text: str, language: Language) -> Reply | None:
    """Answer "he go or he goes" with the mistake, and "I played or I was playing" with both uses."""
    alternatives = parse_alternatives(text)
    if not alternatives:
        return None
    results = [check_sentence(sentence) for sentence in alternatives]
    if not all(result.verb_groups and result.verb_groups[0].subject for result in results):
        return None
    first, second = (result.verb_groups[0] for result in results)
    if first.verb != second.verb:
        return None
    faulty_pairs = [pair for pair in zip(alternatives, results, strict=True) if pair[1].mistakes]
    if faulty_pairs:
        sentence, result = faulty_pairs[0]
        heading = format_message(language, "wrongAlternative", sentence=tidy_sentence(sentence))
        check_reply = build_check_reply(sentence, result, language)
        explanation = check_reply.answer.partition("\n")[2]
        return replace(check_reply, answer=f"{heading}\n{explanation}", verdict=None)
    if first.tense and second.tense and first.tense is not second.tense:
        return compare_tenses(first.tense, second.tense, language)
    return None


def parse_alternatives(text: str) -> list[str] | None:
    has_cue = _COMPARISON_CUE.search(text)
    text = _COMPARISON_FILLER.sub(":", text)
    sides = _ALTERNATIVE_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1 and has_cue:
        sides = _PAIR_SEPARATOR.split(text, maxsplit=1)
    if len(sides) == 1:
        return None
    fragments = [*list_fragments(sides[0])[-1:], *list_fragments(sides[1])[:1]]
    sentences = [
        add_default_subject(item.strip("'?")) for item in fragments if is_sentence_candidate(item)
    ]
    return sentences if len(sentences) == 2 else None


def answer_bare_sentence(text: str, language: Language) -> Reply | None:
    """Check an English statement that came with no instruction."""
    fragments = list_fragments(text)
    if len(fragments) != 1 or len(list_words(text)) < 2 or not text.isascii():
        return None
    sentence = fragments[0]
    result = check_sentence(sentence)
    if (
        result.verdict is Verdict.UNSURE
        or not result.verb_groups
        or _QUESTION_START.match(sentence)
    ):
        return None
    return build_check_reply(sentence, result, language) if result.verb_groups[0].subject else None
