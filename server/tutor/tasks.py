from datetime import timedelta

from celery import shared_task

from tutor.models import DailyCounter
from tutor.quota import get_quota_date

RETENTION = timedelta(days=1)


@shared_task
def delete_old_counters() -> int:
    """Delete the daily counters dated before yesterday and return their number."""
    deleted_count, _ = DailyCounter.objects.filter(date__lt=get_quota_date() - RETENTION).delete()
    return deleted_count
