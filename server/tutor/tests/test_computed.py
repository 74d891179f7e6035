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
    assert "not meaning" in reply.answer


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


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("do you know the tense of my aunt sells fish", "Present Simple"),
        ("He has left 算不算完成式", "Present Perfect"),
        ("whats the problem with we is late", "We are late"),
        ("add not to she likes tea", "She does not like tea."),
        ("用 will 改寫 I ride a bike", "I will ride a bike."),
        ("put into past tense. I do my best", "I did my best."),
        ("The cat sleeps. (change into past tense)", "The cat slept.\n"),
        ("write the negative and question of He sings", "Does he sing?"),
        ("make a wh question: Ben lives here", "can't make that change"),
        ("how to make a question in past perfect", "Had Hop played football?"),
        ("make a sentence with swim", "**swim**"),
        ("taught is the past tense of what", "**teach**"),
        ("change to the past: We are singing", "We were singing."),
        ("why does baby become babies", "plural of **baby**"),
        ("do i write planed or planned", "double the n"),
        ("飛的過去式", "**flew**"),
        ("how do i spell visit with ing", "not doubled"),
        ("what tense is I was going to bake a cake", "in the past"),
    ],
)
def test_request_is_understood_in_other_words(ask, question, expected):
    assert expected in ask(question).answer


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("We swim ___ Friday.", "We swim **on** Friday."),
        ("School starts ___ September (in/on/at)", "starts **in** September"),
        ("How ___ milk is there? much/many", "How **much** milk"),
        ("We ___ tired yesterday", "We were tired"),
        ("fill in the blank we ___ (be) late yesterday", "We were late"),
    ],
)
def test_blank_for_a_small_word_is_filled(ask, question, expected):
    assert expected in ask(question).answer


@pytest.mark.parametrize(
    "question", ["We go to school from Monday ___ Friday.", "I have lived here ___ 2020."]
)
def test_preposition_blank_is_not_guessed_when_another_word_may_fit(ask, question):
    assert ask(question).kind == "unknown"
