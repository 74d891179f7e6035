from typing import Any

from django.core.management.base import BaseCommand

from tutor.models import ReportCounter


class Command(BaseCommand):
    help = "List the reported tutor notes and rules, most reported first."

    def handle(self, *args: Any, **options: Any) -> None:
        for counter in ReportCounter.objects.order_by("-count", "source_id"):
            fields = (counter.count, counter.reason, counter.source_id, counter.last_reported_on)
            self.stdout.write("\t".join(map(str, fields)))
