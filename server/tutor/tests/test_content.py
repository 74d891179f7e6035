from collections import defaultdict
from string import Formatter

import pytest
from opencc import OpenCC

from grammar.inflection import SpellingRule
from grammar.results import BlankReason, Rule
from grammar.tenses import Tense
from tutor.answering import answer_question
from tutor.computed.word_blanks import load_word_blank_rules
from tutor.content import load_messages
from tutor.filters import remove_links
from tutor.notes import build_note_reply, get_tense_note_id, load_notes
from tutor.reply import MAX_ANSWER_LENGTH, Language
from tutor.risk import load_risk_scorer
from tutor.safety import load_safety_rules
from tutor.search import load_index
from tutor.text import has_chinese

NOTES = list(load_notes().values())


def list_placeholders(template):
    return {name for _, name, _, _ in Formatter().parse(template) if name}


def test_there_are_at_least_150_notes():
    assert len(NOTES) >= 150


@pytest.mark.parametrize("tense", Tense)
def test_each_tense_has_a_note_that_names_it(tense):
    note = load_notes()[get_tense_note_id(tense)]

    assert tense.name_en in note.answer.en
    assert f"**{tense.name_en}**（{tense.name_zh}）" in note.answer.zh


@pytest.mark.parametrize("language", Language)
def test_notes_are_short_and_pass_the_link_filter(language):
    for note in NOTES:
        answer = build_note_reply(note, language).answer
        assert len(answer) <= MAX_ANSWER_LENGTH, note.id
        assert remove_links(answer) == answer, note.id


def test_notes_have_an_example_and_balanced_bold_markers():
    for note in NOTES:
        assert note.examples, note.id
        for text in (note.answer.en, note.answer.zh, *note.examples):
            assert all(line.count("**") % 2 == 0 for line in text.splitlines()), note.id


@pytest.mark.parametrize("language", Language)
def test_each_follow_up_is_answered_by_its_note(language):
    for note in NOTES:
        follow_ups = build_note_reply(note, language).follow_ups
        source_ids = [answer_question(question, language).source_id for question in follow_ups]
        assert source_ids == [f"note:{note_id}" for note_id in note.related]


def test_no_phrasing_belongs_to_two_notes():
    note_ids_by_terms = defaultdict(set)
    for note_id, phrasings in load_index().phrasings.items():
        for terms in phrasings:
            note_ids_by_terms[terms].add(note_id)

    assert {terms: ids for terms, ids in note_ids_by_terms.items() if len(ids) > 1} == {}


def test_chinese_text_has_no_simplified_characters():
    converter = OpenCC("s2t")
    texts = [message.zh for message in load_messages().values()]
    texts += [note.answer.zh + note.question.zh for note in NOTES]
    traditional_variants = set("准台吃秘群")

    changed = {
        character for character in "".join(texts) if converter.convert(character) != character
    }

    assert changed <= traditional_variants


def test_each_note_is_written_in_both_languages():
    assert all(has_chinese(note.answer.zh) and not has_chinese(note.answer.en) for note in NOTES)


def test_chinese_messages_use_only_the_placeholders_of_the_english_ones():
    for key, message in load_messages().items():
        assert list_placeholders(message.zh) <= list_placeholders(message.en), key


def test_every_rule_and_reason_has_a_message():
    keys = {
        *(f"mistake.{rule}" for rule in Rule),
        *(f"spelling.{rule}" for rule in SpellingRule),
        *(f"blank.{reason}" for reason in BlankReason if reason is not BlankReason.AMBIGUOUS),
        *(rule.id for rule in load_safety_rules()),
    }

    assert keys - load_messages().keys() == set()


def test_each_risk_signal_names_a_support_rule():
    message_ids = {signal.message for signal in load_risk_scorer().patterns} - {None}

    assert message_ids <= {rule.id for rule in load_safety_rules() if rule.kind == "support"}


def test_each_word_blank_rule_names_a_note():
    assert {rule.note for rule in load_word_blank_rules()} <= load_notes().keys()
