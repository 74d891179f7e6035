from datetime import datetime, timedelta
from uuid import UUID

from installs.models import Install

LAST_SEEN_RESOLUTION = timedelta(days=30)


def register_install(*, install_id: UUID, now: datetime) -> Install:
    """Return the install, creating it if this is its first request."""
    install, _ = Install.objects.get_or_create(
        id=install_id, defaults={"created_at": now, "last_seen_at": now}
    )
    return install


def record_activity(*, install: Install, now: datetime) -> None:
    """Advance `last_seen_at`, with at most one write per LAST_SEEN_RESOLUTION."""
    if now - install.last_seen_at >= LAST_SEEN_RESOLUTION:
        Install.objects.filter(id=install.id).update(last_seen_at=now)
