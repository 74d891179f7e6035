"""The pack's OpenAPI schema. Packs are rendered at import, so PackSerializer only documents."""

from typing import Any

from rest_framework.serializers import (
    BooleanField,
    CharField,
    ChoiceField,
    DictField,
    IntegerField,
    ListField,
    Serializer,
)

from grammar.results import MistakeKind
from grammar.tenses import Form, Tense
from packs.content.schema import QuestionType
from packs.content.text import Role

# Field names are the API's camelCase keys.
# ruff: noqa: N815

TENSE_IDS = [tense.value for tense in Tense]
FORMS = [form.value for form in Form]
ROLES = [role.value for role in Role]
MISTAKE_KINDS = [kind.value for kind in MistakeKind]
QUESTION_TYPES = [question_type.value for question_type in QuestionType]


class PackSummarySerializer(Serializer[Any]):
    tenseId = ChoiceField(TENSE_IDS, source="tense_id")
    version = IntegerField()
    sizeBytes = IntegerField(source="size_bytes")


class PackCatalogSerializer(Serializer[Any]):
    packs = PackSummarySerializer(many=True)


class BilingualTextSerializer(Serializer[Any]):
    textEn = CharField()
    textZh = CharField()


class PatternPartSerializer(BilingualTextSerializer):
    role = ChoiceField(ROLES)


class MarkedWordSerializer(Serializer[Any]):
    text = CharField()
    role = ChoiceField(ROLES, allow_null=True)


class TimedWordSerializer(MarkedWordSerializer):
    startMs = IntegerField()
    endMs = IntegerField()


class PatternSerializer(Serializer[Any]):
    form = ChoiceField(FORMS)
    parts = PatternPartSerializer(many=True)
    example = MarkedWordSerializer(many=True)


class CommonMistakeSerializer(Serializer[Any]):
    wrong = CharField()
    right = CharField()
    explanationEn = CharField()
    explanationZh = CharField()


class SpokenSentenceSerializer(Serializer[Any]):
    text = CharField()
    translationZh = CharField()
    audioUrl = CharField()
    words = TimedWordSerializer(many=True)


class ExampleSentenceSerializer(SpokenSentenceSerializer):
    id = CharField()
    tenseId = ChoiceField(TENSE_IDS)
    order = IntegerField()
    illustration = CharField(help_text="A key of the pack's `illustrations`.")


class SceneSentenceSerializer(SpokenSentenceSerializer):
    sceneId = CharField()
    form = ChoiceField(FORMS)


class MistakeSerializer(Serializer[Any]):
    kind = ChoiceField(MISTAKE_KINDS)
    messageEn = CharField()
    messageZh = CharField()


class QuestionSerializer(Serializer[Any]):
    id = CharField(help_text="Stable across versions.")
    tenseId = ChoiceField(TENSE_IDS)
    level = IntegerField()
    type = ChoiceField(QUESTION_TYPES)
    prompt = CharField(help_text="Contains ___ for the blank.")
    hint = CharField(allow_blank=True)
    tenseIds = ListField(child=ChoiceField(TENSE_IDS), help_text="Named by a blank's instruction.")
    answerTenseId = ChoiceField(TENSE_IDS)
    usesBePatterns = BooleanField(help_text="The answer follows its tense's `bePatterns`.")
    options = ListField(child=CharField())
    wordBank = ListField(child=CharField())
    answers = ListField(child=CharField(), help_text="The first one is the answer to display.")
    explanation = CharField()
    explanationZh = CharField()
    audioUrl = CharField()
    mistakes = DictField(child=MistakeSerializer(), help_text="Keyed by normalized wrong answer.")


class IrregularVerbSerializer(Serializer[Any]):
    base = CharField()
    past = ListField(child=CharField())
    pastParticiple = ListField(child=CharField())
    meaningZh = CharField()
    audioUrl = CharField()


class AudioFileSerializer(Serializer[Any]):
    url = CharField(help_text="Absolute, or relative to the API's address.")
    sizeBytes = IntegerField()
    sha256 = CharField()


class TenseSummarySerializer(Serializer[Any]):
    tenseId = ChoiceField(TENSE_IDS)
    explanationEn = CharField()
    explanationZh = CharField()
    patterns = PatternSerializer(many=True)
    bePatterns = PatternSerializer(
        many=True, help_text="For the main verb be. Empty except in presentSimple and pastSimple."
    )


class PackSerializer(TenseSummarySerializer):
    version = IntegerField()
    sizeBytes = IntegerField()
    explanationAudioUrl = CharField()
    pattern = CharField()
    signalWords = BilingualTextSerializer(many=True)
    commonMistake = CommonMistakeSerializer()
    sentences = ExampleSentenceSerializer(many=True)
    questions = QuestionSerializer(many=True)
    scenes = SceneSentenceSerializer(many=True)
    irregularVerbs = IrregularVerbSerializer(many=True)
    contrastTenses = TenseSummarySerializer(many=True)
    illustrations = DictField(child=CharField(), help_text="SVG documents by name.")
    audioFiles = AudioFileSerializer(many=True)
