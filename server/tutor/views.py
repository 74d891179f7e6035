import logging
from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from config.errors import ErrorSerializer
from config.logs import format_stack_traces
from installs.authentication import get_install_id
from installs.throttling import AddressThrottle
from subscriptions.permissions import HasEntitlement
from tutor.answering import answer_question
from tutor.quota import get_quota_date, get_remaining_count, get_reset_time
from tutor.reply import Language, ReplyKind
from tutor.reports import record_report
from tutor.serializers import (
    AnswerSerializer,
    LimitErrorSerializer,
    QuestionSerializer,
    QuotaSerializer,
    ReportSerializer,
)
from tutor.throttling import DailyLimitReachedError, DailyQuestionThrottle

logger = logging.getLogger(__name__)

COMMON_ERRORS = dict.fromkeys((401, 429, 503), ErrorSerializer)
BODY_ERRORS = dict.fromkeys((400, 413, 415), ErrorSerializer)


class AnswerFailedError(APIException):
    default_code = "server_error"
    default_detail = "The tutor failed to answer. The question was not counted."


def log_answer_failure(error: Exception) -> None:
    """Log the type and stack of `error` without its message, which may quote the question."""
    logger.error("The tutor failed with %s", format_stack_traces(error))


class TutorView(APIView):
    throttle_classes = (AddressThrottle,)

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        """Check the entitlement after the address limit, because the check inserts an install."""
        super().initial(request, *args, **kwargs)
        permission = HasEntitlement()
        if not permission.has_permission(request, self):
            self.permission_denied(request, permission.message, permission.code)

    @extend_schema(
        operation_id="getTutorQuota",
        responses={200: QuotaSerializer, 403: ErrorSerializer, **COMMON_ERRORS},
    )
    def get(self, request: Request) -> Response:
        quota_date = get_quota_date()
        count = get_remaining_count(install_id=get_install_id(request), quota_date=quota_date)
        quota = {"remaining": count, "resetsAt": get_reset_time(quota_date)}
        return Response(QuotaSerializer(quota).data)

    @extend_schema(
        operation_id="askTutor",
        request=QuestionSerializer,
        responses={
            200: AnswerSerializer,
            **BODY_ERRORS,
            **COMMON_ERRORS,
            403: ErrorSerializer,
            429: LimitErrorSerializer,
            500: ErrorSerializer,
        },
    )
    def post(self, request: Request) -> Response:
        serializer = QuestionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)

        data = serializer.validated_data
        install_id, quota_date = get_install_id(request), get_quota_date()
        can_use_model = (
            bool(settings.TUTOR_MODEL_URL)
            and get_remaining_count(install_id=install_id, quota_date=quota_date) > 0
        )
        try:
            reply = answer_question(
                data["question"], Language(data["lang"]), can_use_model=can_use_model
            )
        except Exception as error:
            log_answer_failure(error)
            reply = None
        # Outside the except block, so that no later exception has `error` as its context.
        if reply is None:
            raise AnswerFailedError

        # Not in `throttle_classes`: invalid, failed and support requests cost no question.
        if reply.kind is ReplyKind.SUPPORT:
            remaining_count = get_remaining_count(install_id=install_id, quota_date=quota_date)
        else:
            throttle = DailyQuestionThrottle()
            if not throttle.allow_request(request, self):
                raise DailyLimitReachedError(throttle)
            remaining_count = throttle.remaining_count

        return Response(
            {
                "answer": reply.answer,
                "remaining": remaining_count,
                "kind": reply.kind,
                "tenseId": reply.tense_id,
                "verdict": reply.verdict,
                "followUps": reply.follow_ups,
                "sourceId": reply.source_id,
            }
        )


class ReportView(APIView):
    throttle_classes = (AddressThrottle,)

    @extend_schema(
        operation_id="reportTutorReply",
        request=ReportSerializer,
        responses={204: None, **BODY_ERRORS, **COMMON_ERRORS},
    )
    def post(self, request: Request) -> Response:
        serializer = ReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        record_report(**serializer.validated_data)
        return Response(status=status.HTTP_204_NO_CONTENT)
