"""Production settings. Every deployment-specific value comes from the environment."""

from config.settings.base import *  # noqa: F403
from config.settings.celery import *  # noqa: F403
from config.settings.packs import *  # noqa: F403
from config.settings.subscriptions import *  # noqa: F403
from config.settings.tutor import *  # noqa: F403
