from functools import cache

from grammar.tenses import Tense
from tutor.content import BilingualText, ContentModel, read_content_files
from tutor.reply import Language, Reply, format_example
from tutor.text import normalize_text


class Note(ContentModel):
    """`question` is the note's follow-up chip. Two `tense_ids` mark a comparison of tenses."""

    id: str
    tense_ids: tuple[Tense, ...] = ()
    question: BilingualText
    phrasings: tuple[str, ...]
    answer: BilingualText
    examples: tuple[str, ...]
    related: tuple[str, ...]

    @property
    def source_id(self) -> str:
        return f"note:{self.id}"


@cache
def load_notes() -> dict[str, Note]:
    entries = [entry for entries in read_content_files("notes/*.yaml") for entry in entries]
    notes = {entry["id"]: Note.model_validate(entry) for entry in entries}
    if len(notes) != len(entries):
        raise ValueError(f"note ids must be unique, got {len(notes)} ids in {len(entries)} notes")
    return notes


@cache
def index_notes_by_question() -> dict[str, Note]:
    return {
        normalize_text(question): note
        for note in load_notes().values()
        for question in (note.question.en, note.question.zh)
    }


def list_follow_ups(language: Language, *note_ids: str) -> tuple[str, ...]:
    return tuple(load_notes()[note_id].question.get_text(language) for note_id in note_ids)


def get_tense_note_id(tense: Tense) -> str:
    return tense.name.lower().replace("_", "-")


def find_comparison_note(first: Tense, second: Tense) -> Note | None:
    notes = load_notes().values()
    return next((note for note in notes if set(note.tense_ids) == {first, second}), None)


def build_note_reply(note: Note, language: Language) -> Reply:
    lines = [note.answer.get_text(language), *map(format_example, note.examples)]
    return Reply(
        answer="\n".join(lines),
        source_id=note.source_id,
        tense_id=note.tense_ids[0] if note.tense_ids else None,
        follow_ups=list_follow_ups(language, *note.related),
    )
