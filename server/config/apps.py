from typing import Any

from django.apps import AppConfig
from django.conf import settings
from django.core import checks


def check_audio_url_scheme(**kwargs: Any) -> list[checks.CheckMessage]:
    """Phones refuse plain HTTP, and a published pack keeps its audio URLs permanently."""
    options: dict[str, Any] = settings.STORAGES["default"].get("OPTIONS", {})
    endpoint_url = options.get("endpoint_url") or ""
    if endpoint_url.startswith("http://") and not options.get("custom_domain"):
        message = (
            "Audio URLs must use HTTPS. Set AUDIO_CUSTOM_DOMAIN or an https AUDIO_ENDPOINT_URL."
        )
        return [checks.Error(message, id="config.E001")]
    return []


class ProjectConfig(AppConfig):
    name = "config"

    def ready(self) -> None:
        checks.register(check_audio_url_scheme, checks.Tags.security, deploy=True)
