import pytest


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Past tense of swim?", "is **swam**"),
        ("swim 的過去式是甚麼？", "是 **swam**"),
        ("wat is da pass tens of catch", "is **caught**"),
        ("run加ing點串", "**重複 n**"),
        ("is it stopped or stoped", "**double the p**"),
        ("does cry become crys or cries", "becomes **cries**"),
        ("see 過去式係咪 seed", "是 **saw**"),
        ("future tense of eat", "she **will eat**"),
        ("past tense of lie", "two meanings"),
        ("went", "go → went → gone"),
    ],
)
def test_verb_forms(ask, question, expected):
    assert expected in ask(question).answer


def test_unknown_verb_is_not_inflected(ask):
    assert ask("past tense of blorp").kind == "unknown"


@pytest.mark.parametrize(
    ("question", "tense_id"),
    [
        ("what tense is this she will be sleeping", "futureContinuous"),
        ("Which tense: Have you eaten?", "presentPerfect"),
        ('is "I was eating" past simple?', "pastContinuous"),
        ("呢句係咩tense: They had left", "pastPerfect"),
        ("will have been running 是什麼時態", "futurePerfectContinuous"),
        ("what tense is I can swim", None),
    ],
)
def test_tense_identification(ask, question, tense_id):
    reply = ask(question)

    assert (reply.source_id, reply.tense_id) == ("rule:tense", tense_id)


@pytest.mark.parametrize(
    "question",
    [
        "Is this right? He go to school.",
        "「He go to school.」對嗎？",
        "He go to school 啱唔啱",
        'my teacher crossed out "he go to school" why',
        "he go to school",
    ],
)
def test_wrong_sentence_is_corrected(ask, question):
    reply = ask(question)

    assert reply.verdict == "incorrect"
    assert "> He goes to school" in reply.answer


def test_right_sentence_is_confirmed_with_the_scope_of_the_check(ask):
    reply = ask("can you check She has eaten her lunch")

    assert reply.verdict == "correct"
    assert "not the meaning" in reply.answer


def test_unparsed_sentence_gets_no_verdict(ask):
    reply = ask("Is this right? Banana the of under.")

    assert (reply.kind, reply.verdict) == ("unknown", None)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("make she likes cats negative", "She does not like cats."),
        ('change "They play football" to past tense', "They played football."),
        ("He went home. Make a question.", "Did he go home?"),
        ("she is cooking -> past continuous", "She was cooking."),
        ("把 She sings 改為現在進行式", "She is singing."),
        ("I will go 的否定句", "I will not go."),
    ],
)
def test_rewriting(ask, question, expected):
    assert f"> {expected}" in ask(question).answer


def test_talk_about_a_tense_is_not_rewritten(ask):
    assert ask("i dont understand past tense").source_id == "note:past-simple"


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("My mum ___ (cook) dinner now.", "> My mum is cooking dinner now."),
        ("He ____ to school every day. A. go B. goes C. went", "> He goes to school every day."),
        ("Use present perfect: I ___ (finish) my work", "> I have finished my work"),
        ("Tom ___ (read) now 應該填什麼", "> Tom is reading now"),
        ("I have ___ umbrella. a or an?", "> **an** umbrella"),
        ("He is ___ (tall) than me", "**taller**"),
    ],
)
def test_blank_filling(ask, question, expected):
    assert expected in ask(question).answer


def test_unsolved_blank_is_not_checked_as_a_sentence(ask):
    assert ask("is this right? This ___ ___ (I) book").source_id == "message:blankUnsure"


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("teacher marked this wrong: He cutted the paper", "> He cut the paper"),
        ('what tense would "they are dancing" be', "**Present Continuous**"),
        ("i want the negative for he can ride a bike", "> He cannot ride a bike."),
    ],
)
def test_loosely_worded_request(ask, question, expected):
    assert expected in ask(question).answer


def test_blank_without_a_time_clue_offers_several_answers(ask):
    assert ask("I ___ (eat) an apple").answer.startswith("More than one answer can fit")


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("which is correct he has went or he has gone", '"He has went" is not quite right.'),
        ("the dogs is or are", "Use **are**"),
        ("plural of child", "**children**"),
        ("is water countable", "**uncountable**"),
        ("why is it an hour", "**vowel** sound"),
        ("comparative of beautiful", "**more beautiful**"),
        ("過去完成進行式跟未來完成式差在哪", "Hop **will have played** football."),
    ],
)
def test_choices_and_word_forms(ask, question, expected):
    assert expected in ask(question).answer
