from typing import Any

from rest_framework import serializers

from config.errors import ErrorSerializer
from tutor.answering import list_source_ids
from tutor.models import ReportReason
from tutor.reply import Language, ReplyKind

MAX_QUESTION_LENGTH = 300


class QuestionSerializer(serializers.Serializer[Any]):
    question = serializers.CharField(max_length=MAX_QUESTION_LENGTH)
    lang = serializers.ChoiceField([language.value for language in Language])


class AnswerSerializer(serializers.Serializer[Any]):
    answer = serializers.CharField(
        help_text='Plain text with **bold** and newlines. A line that starts with "> " is an '
        "example sentence."
    )
    remaining = serializers.IntegerField()
    kind = serializers.ChoiceField([kind.value for kind in ReplyKind])
    tenseId = serializers.CharField(allow_null=True)  # noqa: N815
    verdict = serializers.ChoiceField(["correct", "incorrect"], allow_null=True)
    followUps = serializers.ListField(child=serializers.CharField())  # noqa: N815
    sourceId = serializers.CharField()  # noqa: N815


class QuotaSerializer(serializers.Serializer[Any]):
    remaining = serializers.IntegerField()
    resetsAt = serializers.DateTimeField()  # noqa: N815


class LimitErrorSerializer(ErrorSerializer):
    """`remaining` and `resetsAt` are present when `code` is daily_limit_reached."""

    remaining = serializers.IntegerField(required=False)
    resetsAt = serializers.DateTimeField(required=False)  # noqa: N815


class ReportSerializer(serializers.Serializer[Any]):
    reason = serializers.ChoiceField(ReportReason.values)
    sourceId = serializers.CharField(source="source_id")  # noqa: N815

    def validate_sourceId(self, value: str) -> str:  # noqa: N802
        if value not in list_source_ids():
            raise serializers.ValidationError("Must be the sourceId of a tutor reply.")
        return value
