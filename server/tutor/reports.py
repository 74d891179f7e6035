from django.db.models import F

from tutor.models import ReportCounter
from tutor.quota import get_quota_date


def record_report(*, source_id: str, reason: str) -> None:
    ReportCounter.objects.get_or_create(source_id=source_id, reason=reason)
    ReportCounter.objects.filter(source_id=source_id, reason=reason).update(
        count=F("count") + 1, last_reported_on=get_quota_date()
    )
