import pytest


@pytest.mark.parametrize(
    ("question", "note_id"),
    [
        ("When do I use 'has'?", "has-have"),
        ("甚麼時候用 has？", "has-have"),
        ("Since or for?", "since-for"),
        ("since 和 for 有甚麼分別？", "since-for"),
        ("Was or were?", "was-were"),
        ("was 還是 were？", "was-were"),
    ],
)
def test_starter_questions_find_their_notes(ask, question, note_id):
    assert ask(question).source_id == f"note:{note_id}"


@pytest.mark.parametrize(
    "question",
    [
        "can u explain pass continous pls",
        "ｐａｓｔ　ｃｏｎｔｉｎｕｏｕｓ？",
        "My daughter doesn't understand the past progressive",
        "past continuous 幾時用㗎",
        "过去进行时怎么用",
        "我唔識過去進行式呀",
    ],
)
def test_spellings_and_languages_reach_the_same_note(ask, question):
    assert ask(question).source_id == "note:past-continuous"


def test_taiwan_tense_name_is_understood(ask):
    assert ask("未來簡單式是什麼").tense_id == "futureSimple"


def test_example_sentence_does_not_hide_the_topic(ask):
    assert ask("change to passive: The cat ate the fish").source_id == "note:passive"


@pytest.mark.parametrize(
    "question",
    [
        "what is a semicolon",
        "difference between affect and effect",
        "how do i use on behalf of",
        "what is the opposite of hot",
        "「我昨天去了公園」英文怎麼說",
    ],
)
def test_english_question_without_a_note_gets_the_honest_fallback(ask, question):
    reply = ask(question)

    assert reply.kind == "unknown"
    assert reply.follow_ups


@pytest.mark.parametrize(
    "question",
    ["how many legs does a spider have", "should i get a dog or a cat", "今日天氣點呀", "asdfgh"],
)
def test_shared_words_do_not_make_an_off_topic_question_match_a_note(ask, question):
    assert ask(question).source_id == "message:offTopic"
