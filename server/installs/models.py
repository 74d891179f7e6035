from django.db import models


class Install(models.Model):
    """One installation of the app, identified by the random UUID that it generated."""

    id = models.UUIDField(primary_key=True)
    created_at = models.DateTimeField()
    # Accurate to services.LAST_SEEN_RESOLUTION.
    last_seen_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)
