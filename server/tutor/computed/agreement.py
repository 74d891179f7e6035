"""Chooses the auxiliary that agrees with a subject: "Ben and Mia is or are?"."""

from grammar.checking import check_sentence
from grammar.results import Verdict
from tutor.computed.fragments import is_short, list_fragments, tidy_sentence
from tutor.content import format_message
from tutor.notes import list_follow_ups
from tutor.reply import Language, Reply
from tutor.text import compile_pattern

# For each set of auxiliaries: words that complete a test sentence, and the note on that set.
AUXILIARY_SETS = {
    ("am", "is", "are"): ("here", "am-is-are"),
    ("was", "were"): ("here", "was-were"),
    ("has", "have"): ("a name", "has-have"),
    ("do", "does"): ("not move", "do-does"),
}
PLURAL_AUXILIARIES = frozenset({"are", "were", "have", "do"})
_AUXILIARY = r"\b(?:am|is|are|was|were|has|have|do|does)\b"
_CHOICE = compile_pattern(rf"({_AUXILIARY})(?: or | ?/ ?|還是|定係?|或)({_AUXILIARY})")
_FRAME = compile_pattern(
    r"\b(?:(?:do|should) (?:i|we|you) (?:use|say|put)|is it|use|takes?|with|for|after)\b",
    r"^does\b|[,?]",
)


def answer_agreement_request(text: str, language: Language) -> Reply | None:
    match = _CHOICE.search(text)
    if not match or not is_short(text):
        return None
    choices = {match[1].lower(), match[2].lower()}
    auxiliaries = next((item for item in AUXILIARY_SETS if choices <= set(item)), None)
    subjects = list_fragments(_FRAME.sub(":", f"{text[: match.start()]}:{text[match.end() :]}"))
    if not auxiliaries or len(subjects) != 1 or subjects[0].lower() in {"there", "you", "i"}:
        return None
    subject = subjects[0].strip("'")
    complement, note_id = AUXILIARY_SETS[auxiliaries]
    results = {item: check_sentence(f"{subject} {item} {complement}.") for item in auxiliaries}
    answers = [item for item, result in results.items() if result.verdict is Verdict.CORRECT]
    if len(answers) != 1 or results[answers[0]].verb_groups[0].subject != subject:
        return None
    answer = format_message(
        language,
        "agreement.plural" if answers[0] in PLURAL_AUXILIARIES else "agreement.singular",
        subject=subject,
        auxiliary=answers[0],
        example=tidy_sentence(f"{subject} **{answers[0]}** …"),
    )
    return Reply(
        answer, "rule:agreement", follow_ups=list_follow_ups(language, note_id, "and-subject")
    )
