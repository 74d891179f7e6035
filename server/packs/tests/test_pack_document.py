import pytest
from rest_framework.serializers import DictField, ListSerializer, Serializer

from packs.serializers import PackSerializer
from packs.tests.support import edit_lesson, replace_first_question


@pytest.fixture
def get_pack(publish_pack, api_client):
    def publish_and_fetch():
        publish_pack()
        return api_client.get("/packs/presentSimple").json()

    return publish_and_fetch


def assert_documented_keys(field, value):
    if isinstance(field, Serializer):
        assert set(value) == set(field.fields)
        for key, child in field.fields.items():
            assert_documented_keys(child, value[key])
    elif isinstance(field, ListSerializer | DictField):
        for item in value.values() if isinstance(value, dict) else value:
            assert_documented_keys(field.child, item)


def test_matches_the_openapi_schema(get_pack):
    pack = get_pack()
    serializer = PackSerializer(data=pack)
    assert serializer.is_valid(), serializer.errors
    assert_documented_keys(serializer, pack)


def test_audio_files_are_exactly_the_urls_in_use(get_pack):
    pack = get_pack()
    urls = {item["audioUrl"] for item in pack["sentences"] + pack["questions"] + pack["scenes"]}
    expected_urls = sorted(urls | {pack["explanationAudioUrl"]})
    assert sorted(file["url"] for file in pack["audioFiles"]) == expected_urls


def test_words_carry_roles_times_and_punctuation(content_directory, get_pack):
    example = {"text": "{My cat|s} {sleeps|v}.", "verb": "sleep"}
    edit_lesson(content_directory, lambda lesson: lesson["examples"][0].update(example))
    assert get_pack()["sentences"][0]["words"] == [
        {"text": "My", "role": "subject", "startMs": 0, "endMs": 100},
        {"text": "cat", "role": "subject", "startMs": 100, "endMs": 200},
        {"text": "sleeps.", "role": "verb", "startMs": 200, "endMs": 300},
    ]


def test_level_1_blank_has_a_word_bank_and_no_options(content_directory, get_pack):
    replace_first_question(content_directory, type="blank")
    expected_fields = {
        "id": "presentSimple-1-1",
        "prompt": "The gardener ___ the roses every day.",
        "options": [],
        "wordBank": ["water", "watering", "waters"],
        "tenseIds": ["presentSimple"],
    }
    assert expected_fields.items() <= get_pack()["questions"][0].items()


def test_includes_the_lesson_of_each_contrasting_answer(get_pack):
    assert [tense["tenseId"] for tense in get_pack()["contrastTenses"]] == ["presentContinuous"]


def test_a_question_on_be_points_to_the_be_patterns(get_pack):
    pack = get_pack()
    answers = {item["answers"][0] for item in pack["questions"] if item["usesBePatterns"]}
    negative_parts = [part["textEn"] for part in pack["bePatterns"][1]["parts"]]
    assert answers == {"am", "are", "aren't", "Are your shoes"}
    assert negative_parts == ["subject", "be (am/is/are)", "not"]
