import pytest
from django.core.management import CommandError

from packs.content.schema import IrregularVerb, Translation
from packs.tests.support import edit_lesson, edit_yaml, replace_first_question
from packs.validation import assets
from packs.validation.lessons import check_irregular_verbs

LEVEL_1 = "lessons/presentSimple/level1.yaml"


@pytest.fixture
def get_problems(content_directory, run_command):
    def run_validation(*arguments):
        with pytest.raises(CommandError) as error:
            run_command("validate_content", "presentSimple", *arguments)
        return str(error.value)

    return run_validation


def test_accepts_valid_content(content_directory, run_command):
    assert "presentSimple: valid" in run_command("validate_content", "presentSimple")


@pytest.mark.parametrize(
    ("fields", "expected_cause"),
    [
        ({"sentence": "The gardener waters roses."}, "exactly one pair of brackets"),
        ({"sentence": "The gardener water[s] roses."}, "around whole words"),
        ({"sentence": "The gardener [waters] roses。"}, "contains '。' (U+3002)"),
        ({"sentence": "The gardener [waterz] roses."}, "expected 'waters'"),
        ({"sentence": "A farmer [waters] roses."}, "subject 'The gardener' is not in"),
        ({"sentence": "They [waters] roses.", "subject": "They"}, "person must be they"),
        ({"sentence": "The gardener [zorks].", "verb": "zork"}, "not the base form of a known"),
        ({"person": "she"}, "person: Input should be"),
        ({"distracters": []}, "distracters: Extra inputs are not permitted"),
        ({"distractors": ["water"]}, "needs 2 or 3 distractors, got 1"),
        ({"distractors": ["water", "Water"]}, "'water' is listed 2 times"),
        ({"distractors": ["water", "The gardener waters"]}, "is also an accepted answer"),
        ({"contrast": "presentContinuous"}, "only a level 3 blank has a contrast"),
        ({"reason": {"en": "x" * 81, "zh": "對。"}}, "at most 80 characters, got 81"),
        ({"reason": {"en": "Yes.", "zh": "这是现在式。"}}, "Simplified characters: 这 现"),
        ({"reason": {"en": "Yes.", "zh": "Yes."}}, "has no Chinese character"),
    ],
)
def test_names_the_file_question_and_cause(content_directory, get_problems, fields, expected_cause):
    replace_first_question(content_directory, **fields)
    problem = get_problems("--skip-audio").splitlines()[1]
    assert problem.startswith(f"{LEVEL_1}: question 1")
    assert expected_cause in problem


@pytest.mark.parametrize(
    ("contrast", "expected_cause"),
    [
        ("presentSimple", "must be presentSimple and one other tense"),
        ("pastPerfect", "pastPerfect is taught after presentSimple"),
    ],
)
def test_rejects_an_unsuitable_contrast(content_directory, get_problems, contrast, expected_cause):
    replace_first_question(content_directory, 3, type="blank", distractors=[], contrast=contrast)
    assert expected_cause in get_problems("--skip-audio")


def test_rejects_a_level_with_too_few_questions(content_directory, get_problems):
    edit_yaml(content_directory / LEVEL_1, list.pop)
    assert "expected 30 questions, got 29" in get_problems()


def test_rejects_a_level_with_one_question_type(content_directory, get_problems):
    edit_yaml(content_directory / LEVEL_1, lambda items: [q.update(type="choice") for q in items])
    assert "no question has type blank" in get_problems()


def test_rejects_a_repeated_id(content_directory, get_problems):
    replace_first_question(content_directory, id=2)
    assert "id 2 is used 2 times" in get_problems()


def test_rejects_a_prompt_that_another_pack_has(content_directory, get_problems):
    replace_first_question(content_directory)
    sentence = "The gardener [is watering] the roses every day!"
    replace_first_question(content_directory, tense="presentContinuous", sentence=sentence)
    assert f"prompt duplicates {LEVEL_1}, question 1" in get_problems("presentContinuous")


@pytest.mark.parametrize(
    ("source", "expected_problem"),
    [
        (b"- id: 1\n  id: 2\n", "line 2: invalid YAML: duplicate key 'id'"),
        (b"- id: 1\n\ttype: blank\n", "line 2: invalid YAML"),
        ("- id: 對".encode("big5"), "byte 6: not UTF-8 text"),
        (b"", "file: Input should be a valid list"),
    ],
)
def test_locates_an_unreadable_file(content_directory, get_problems, source, expected_problem):
    (content_directory / LEVEL_1).write_bytes(source)
    assert f"{LEVEL_1}: {expected_problem}" in get_problems()


def test_rejects_a_missing_file(content_directory, get_problems):
    (content_directory / LEVEL_1).unlink()
    assert f"{LEVEL_1}: file: missing" in get_problems()


def test_rejects_an_example_in_another_tense(content_directory, get_problems):
    example = {"text": "{Mia|s} {ate|v} rice.", "verb": "eat"}
    edit_lesson(content_directory, lambda lesson: lesson["examples"][0].update(example))
    assert "examples > 1: the marked words are not the presentSimple of 'eat'" in get_problems()


def test_rejects_a_scene_in_another_form(content_directory, get_problems):
    def copy_statement(lesson):
        lesson["scenes"]["riding"]["negative"] = dict(lesson["scenes"]["riding"]["statement"])

    edit_lesson(content_directory, copy_statement)
    assert "scenes > riding > negative: the marked words are not" in get_problems()


def test_rejects_a_missing_illustration(content_directory, get_problems):
    edit_lesson(content_directory, lambda lesson: lesson["examples"][0].update(illustration="x"))
    assert "examples > 1: illustration 'x' is missing" in get_problems()


def test_rejects_the_audio_of_an_edited_sentence(content_directory, get_problems):
    replace_first_question(content_directory)
    assert f"{LEVEL_1}: question 1: audio is missing or stale" in get_problems()


def test_skip_audio_accepts_an_edited_sentence(content_directory, run_command):
    replace_first_question(content_directory)
    assert "valid" in run_command("validate_content", "presentSimple", "--skip-audio")


def test_rejects_a_corrupt_clip(content_directory, get_problems):
    next(content_directory.glob("audio/*/*.mp3")).write_bytes(b"corrupt")
    assert "audio is missing or stale" in get_problems()


def test_rejects_a_manifest_with_a_merge_conflict(content_directory, get_problems):
    (content_directory / "audio/presentSimple/manifest.json").write_text("<<<<<<< HEAD")
    assert "audio/presentSimple/manifest.json: file: Invalid JSON" in get_problems()


def test_rejects_an_oversized_pack(get_problems, monkeypatch):
    monkeypatch.setattr(assets, "MAX_PACK_BYTES", 1000)
    assert "size must be at most 1000 bytes" in get_problems()


def test_rejects_an_irregular_verb_that_the_grammar_module_disagrees_with():
    verb = IrregularVerb(base="eat", past=["eated"], pastParticiple=["eaten"], zh="吃")
    assert [problem.cause for problem in check_irregular_verbs([verb])] == [
        "past must be among ['ate'], got ['eated']"
    ]


@pytest.mark.parametrize(
    "text", ["這裏這裡", "看着看著", "説說", "吃床群秘峰", "皇后台灣公里", "麪麵綫線衞"]
)
def test_accepts_hong_kong_and_taiwan_character_forms(text):
    assert Translation(en="Yes", zh=text).zh == text


@pytest.mark.parametrize("text", ["学校", "什么", "身体", "几点", "儿子"])
def test_rejects_simplified_characters(text):
    with pytest.raises(ValueError, match="Simplified"):
        Translation(en="Yes", zh=text)


def test_normalizes_typographic_variants():
    translation = Translation(en=' He\u00a0doesn’t  say "go"\u200b ', zh="對")
    assert translation.en == "He doesn't say “go”"


def test_requires_be_patterns_in_a_tense_with_do_support(content_directory, get_problems):
    edit_lesson(content_directory, lambda lesson: lesson.pop("bePatterns"))
    assert "lesson.yaml: bePatterns: required in presentSimple" in get_problems("--skip-audio")
