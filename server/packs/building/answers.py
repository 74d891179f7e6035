"""The answers that a question accepts, and what its blank tells the learner."""

from grammar.conjugation import Conjugation, conjugate_verb
from grammar.tenses import Form, Person, Tense
from packs.content.schema import Question, QuestionType

# The variants of these verbs differ in meaning: he lay on the sofa, he lied to Mum.
_VERBS_WITH_TWO_MEANINGS = frozenset({"lie", "shine", "weave", "bear"})


def normalize_answer(answer: str) -> str:
    return " ".join(answer.lower().split())


def conjugate_question(
    question: Question, *, tense: Tense | None = None, person: Person | None = None
) -> Conjugation:
    """Conjugate the question's verb, optionally in another tense or for another person."""
    return conjugate_verb(
        question.subject,
        person or question.person,
        question.verb,
        tense or question.tense,
        question.form,
        question.adverb,
    )


def list_accepted_answers(question: Question) -> list[str]:
    """Return the bracket text as written, then every other valid answer, normalized."""
    conjugation = conjugate_question(question)
    variants = conjugation.verb_groups + conjugation.clauses
    if question.text_before.endswith(f"{question.subject} "):
        variants += conjugation.clitic_groups
    if " and " in question.subject:
        # A clitic cannot join a coordinated subject: "Mia and I'll".
        variants = tuple(item for item in variants if not item.endswith(conjugation.clitic_groups))
    written_answer = normalize_answer(question.answer)
    answers = dict.fromkeys(normalize_answer(variant) for variant in variants)
    answers.pop(written_answer, None)
    if question.verb in _VERBS_WITH_TWO_MEANINGS:
        main_verb = written_answer.split()[-1]
        return [question.answer, *(item for item in answers if item.split()[-1] == main_verb)]
    return [question.answer, *answers]


def list_instruction_tenses(question: Question) -> list[Tense]:
    """Return the tenses that a blank's instruction names, in syllabus order."""
    if question.type is QuestionType.CHOICE:
        return []
    return [tense for tense in Tense if tense in {question.tense, question.contrast}]


def build_hint(question: Question) -> str:
    if question.type is QuestionType.CHOICE:
        return ""
    cue = {Form.NEGATIVE: "not", Form.QUESTION: question.subject}.get(question.form)
    return " / ".join(part for part in (cue, question.adverb, question.verb) if part)
