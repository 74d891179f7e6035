from django.db import models


class PackVersion(models.Model):
    """One immutable version of a tense's pack, stored as the bytes of the API response."""

    tense_id = models.CharField(max_length=32)
    version = models.PositiveIntegerField()
    size_bytes = models.PositiveIntegerField()
    # SHA-256 of the pack without its version, which tells an import whether anything changed.
    content_hash = models.CharField(max_length=64)
    # SHA-256 of the files that last built this content, which lets an import skip the build.
    source_hash = models.CharField(max_length=64, default="")
    body = models.BinaryField()
    gzip_body = models.BinaryField()
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        constraints = (
            models.UniqueConstraint(fields=("tense_id", "version"), name="unique_pack_version"),
        )

    def __str__(self) -> str:
        return f"{self.tense_id} version {self.version}"
