from django.conf import settings
from django.utils import timezone
from rest_framework.exceptions import Throttled
from rest_framework.fields import DateTimeField
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from installs.authentication import get_install_id
from tutor.quota import get_quota_date, get_reset_time, increment_counter


class DailyQuestionThrottle(BaseThrottle):
    """Reserve one of the install's questions for the current calendar day."""

    def __init__(self) -> None:
        self.quota_date = get_quota_date()
        self.remaining_count = 0

    def allow_request(self, request: Request, view: APIView) -> bool:
        limit: int = settings.TUTOR_DAILY_QUESTION_LIMIT
        key = str(get_install_id(request))
        count = increment_counter(key=key, quota_date=self.quota_date, limit=limit)
        if count is None:
            return False
        self.remaining_count = limit - count
        return True

    def wait(self) -> float:
        return (get_reset_time(self.quota_date) - timezone.now()).total_seconds()


class DailyLimitReachedError(Throttled):
    default_code = "daily_limit_reached"
    default_detail = "The install has used all of today's questions."

    def __init__(self, throttle: DailyQuestionThrottle) -> None:
        super().__init__(wait=throttle.wait())
        resets_at = DateTimeField().to_representation(get_reset_time(throttle.quota_date))
        self.extra_fields = {"remaining": 0, "resetsAt": resets_at}
