from django.db import models


class DailyCounter(models.Model):
    """Uses of a daily quota. `key` is an install ID, or MODEL_CALL_KEY for model calls."""

    date = models.DateField()
    key = models.CharField(max_length=36)
    count = models.PositiveIntegerField()

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("date", "key"), name="unique_daily_counter"),
        )

    def __str__(self) -> str:
        return f"{self.date} {self.key}: {self.count}"


class ReportReason(models.TextChoices):
    WRONG = "wrong"
    UNSAFE = "unsafe"
    CONFUSING = "confusing"


class ReportCounter(models.Model):
    """The number of times that replies from one note or rule were reported for one reason."""

    pk = models.CompositePrimaryKey("source_id", "reason")
    source_id = models.CharField(max_length=100)
    reason = models.CharField(max_length=20, choices=ReportReason.choices)
    count = models.PositiveIntegerField(default=0)
    last_reported_on = models.DateField(null=True)

    def __str__(self) -> str:
        return f"{self.source_id} {self.reason}: {self.count}"
