"""Shows a word in sentences from the lessons, or a tense in its three forms."""

import re
from functools import cache

from pydantic import BaseModel

from grammar.rewriting import rewrite_sentence
from grammar.tenses import Form, Tense
from tutor.computed.rewrites import describe_form_change, list_named_forms
from tutor.computed.verb_requests import resolve_verb
from tutor.computed.verbs import build_conjugation_reply
from tutor.computed.wording import format_tense_name
from tutor.content import format_message, read_content_files
from tutor.notes import get_tense_note_id, list_follow_ups
from tutor.reply import Language, Reply, format_example
from tutor.search_terms import extract_terms
from tutor.tense_names import TENSE_PATTERN, find_tenses
from tutor.text import compile_pattern, list_words
from tutor.vocabulary import load_vocabulary

MAX_EXAMPLE_COUNT = 2
MODEL_SENTENCE = "Hop plays football."
_WORD = r"(?:the (?:word|verb) )?['\"]?([a-z]+)['\"]?"
_SENTENCE_REQUEST = compile_pattern(
    rf"\b(?:make|write|give|need|want)\b.{{0,25}}\bsentences? (?:with|using|for) {_WORD}"
    r"(?: in(?: the)?| pl\w+)?\W*$",
    rf"\buse {_WORD} in a +sentence",
    rf"用{_WORD}.{{0,3}}[造作]一?個?句",
)


class LessonSentence(BaseModel):
    """`sentence` has its verb group in square brackets."""

    sentence: str
    verb: str
    tense: Tense


@cache
def load_lesson_sentences() -> list[LessonSentence]:
    """Return the exercises' sentences in syllabus order, shortest first within a level."""
    return [
        LessonSentence.model_validate({"tense": tense} | entry)
        for tense in Tense
        for entries in read_content_files(f"../lessons/{tense}/level*.yaml")
        for entry in sorted(entries, key=lambda item: len(item["sentence"]))
    ]


def answer_sentence_request(text: str, language: Language) -> Reply | None:
    """Answer "make a sentence with swim", for a verb."""
    match = _SENTENCE_REQUEST.search(TENSE_PATTERN.sub("", text))
    word = match[match.lastindex or 0].lower() if match else ""
    verb = resolve_verb(word) if word else None
    if not verb:
        return None
    tenses = find_tenses(text)
    examples = [
        format_example(re.sub(r"[\[\]]", "**", item.sentence))
        for item in load_lesson_sentences()
        if item.verb == verb
        and (item.tense in tenses if tenses else word in list_words(item.sentence))
    ]
    if not examples:
        return build_conjugation_reply(verb, tenses[0], language) if tenses else None
    lines = [format_message(language, "exampleSentences", word=word), *examples[:MAX_EXAMPLE_COUNT]]
    follow_ups = list_follow_ups(language, "what-is-sentence", "word-order")
    return Reply("\n".join(lines), "rule:examples", follow_ups=follow_ups)


def answer_tense_form_request(text: str, language: Language) -> Reply | None:
    """Answer "how do I make a question in the Present Perfect"."""
    tenses, forms = find_tenses(text), list_named_forms(text)
    if len(tenses) != 1 or not forms:
        return None
    topics = {f"#{tenses[0]}", "#negative", "#question"} | load_vocabulary().function_words
    if any(term.isascii() for term in extract_terms(text) - topics):
        return None
    rewrites = {form: rewrite_sentence(MODEL_SENTENCE, form=form, tense=tenses[0]) for form in Form}
    lines = [format_message(language, "tenseForms", tense=format_tense_name(tenses[0], language))]
    for form, rewrite in rewrites.items():
        if rewrite:
            lines.append(format_example(rewrite.sentence))
            if form in forms:
                lines.append(describe_form_change(rewrite, form, language))
    follow_ups = list_follow_ups(language, get_tense_note_id(tenses[0]), "short-answers")
    return Reply("\n".join(lines), "rule:examples", tense_id=tenses[0], follow_ups=follow_ups)
